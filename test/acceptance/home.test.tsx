import { screen } from 'expo-router/testing-library';

import { buildTreatment } from '../builders';
import { changeAppState, renderApp, settleApp } from '../renderApp';
import { tapZone } from '../screenActions';

const getZoneRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}$`) });
const getNextToFade = () => screen.getByRole('button', { name: /Next to fade/ });

describe('check 3: a neurotoxin visit 70 days ago', () => {
  beforeEach(() => renderApp({ treatments: [buildTreatment({ daysAgo: 70 })] }));

  it('shows the zone as fading', () => {
    expect(screen.getByRole('button', { name: 'Fading' })).toHaveTextContent(/^Forehead/);
  });

  it('shows a wear-off date 20 days from today in Next to fade', () => {
    expect(getNextToFade()).toHaveTextContent(/20days.*Forehead.*Botox · wears off Jan 30/);
  });
});

it('keeps a zone in Next to fade on its wear-off date', async () => {
  await renderApp({ treatments: [buildTreatment({ daysAgo: 90 })] });

  expect(getNextToFade()).toHaveTextContent(/Forehead.*Wears off today/);
});

it('says so when no zone has an upcoming wear-off date', async () => {
  await renderApp({ treatments: [buildTreatment({ daysAgo: 91 })] });

  expect(screen.getByText('All zones worn off or untreated')).toBeOnTheScreen();
});

it('lists a pair that was treated alike as one row', async () => {
  const zones = ['crowsFeetL', 'crowsFeetR'].map((zoneId) => ({ zoneId, amount: 12 }));
  await renderApp({ treatments: [buildTreatment({ daysAgo: 91, zones })] });

  expect(getZoneRow('Crow’s feet')).toHaveTextContent(/Botox · 24 units, both sides/);
});

it('opens Zone Detail when a zone is tapped', async () => {
  await renderApp();

  await tapZone('cheekL');

  expect(screen).toHavePathname('/zone/cheekL');
});

describe('a visit on 2027-03-01, open on 2027-04-23', () => {
  const options = {
    now: '2027-04-23T23:00:00',
    treatments: [buildTreatment({ date: '2027-03-01' })],
  };

  it('becomes fading on foreground the next day, with no timer fired', async () => {
    const { services } = await renderApp(options);
    await changeAppState('background');

    services.system.setNow('2027-04-24T09:00:00');
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Fading' })).toHaveTextContent(/36 days left/);
  });

  it('becomes fading at local midnight', async () => {
    const { services } = await renderApp(options);

    services.system.setNow('2027-04-24T00:00:00');
    await settleApp(3_600_000);

    expect(screen.getByRole('button', { name: 'Fading' })).toHaveTextContent(/36 days left/);
  });
});
