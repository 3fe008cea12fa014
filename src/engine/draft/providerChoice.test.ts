import { chooseProviderByName } from './providerChoice';
import { buildDraft } from '../../../test/buildDraft';
import { buildProvider } from '../../../test/builders';

function chooseProviderId(name, providers) {
  return chooseProviderByName(buildDraft(), name, { providers, createId: () => 'new' }).providerId;
}

it('selects the provider whose clinic has the name', () => {
  const providers = [buildProvider({ id: 'lee', name: 'Dr. Lee', clinic: 'Larkspur' })];

  expect(chooseProviderId('LARKSPUR', providers)).toBe('lee');
});

it('prefers a matching name to a matching clinic', () => {
  const providers = [
    buildProvider({ id: 'lee', name: 'Dr. Lee', clinic: 'Larkspur' }),
    buildProvider({ id: 'larkspur', name: 'Larkspur' }),
  ];

  expect(chooseProviderId('Larkspur', providers)).toBe('larkspur');
});

it('keeps the selected provider when another shares the clinic', () => {
  const providers = ['lee', 'kim'].map((id) => buildProvider({ id, name: id, clinic: 'Larkspur' }));
  const draft = buildDraft({ providerId: 'kim' });

  expect(chooseProviderByName(draft, 'Larkspur', { providers }).providerId).toBe('kim');
});
