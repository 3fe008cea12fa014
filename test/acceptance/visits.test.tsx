import { screen } from 'expo-router/testing-library';

import { buildPhoto, buildProvider, buildTreatment, buildTreatments } from '../builders';
import { readStoredDocument } from '../createTestServices';
import { fillRow } from '../formActions';
import { renderApp } from '../renderApp';
import { chooseOption, enterText, pressButton } from '../screenActions';

const listVisitDates = () =>
  screen
    .getAllByLabelText(/^\w{3} \d+, \d{4}, /)
    .map((card) => card.props.accessibilityLabel.split(',')[0]);

describe('History', () => {
  const options = {
    url: '/history',
    providers: [buildProvider({ id: 'larkspur' })],
    treatments: [
      buildTreatment({ date: '2026-06-14', zones: [{ zoneId: 'cheekR', productId: 'juvederm' }] }),
      buildTreatment({ date: '2027-01-01', providerId: 'larkspur' }),
      buildTreatment({ date: '2026-11-01', zones: [{ productId: 'dysport' }] }),
    ],
  };

  it('lists visits newest first, on their calendar dates west of UTC', async () => {
    await renderApp(options);

    expect(listVisitDates()).toEqual(['Jan 1', 'Nov 1', 'Jun 14']);
  });

  it('shows the date, provider, brands and total of a visit', async () => {
    await renderApp(options);

    expect(screen.getByLabelText(/^Jan 1, 2027/)).toHaveTextContent(
      'Jan 1$240Larkspur ClinicBotox',
    );
  });

  it.each([
    ['Provider', 'Larkspur Clinic', ['Jan 1']],
    ['Provider', 'Unspecified', ['Nov 1', 'Jun 14']],
    ['Product', 'Dysport', ['Nov 1']],
    ['Zone', 'Cheeks', ['Jun 14']],
  ])('filters by %s %s', async (filterLabel, optionLabel, expectedDates) => {
    const { user } = await renderApp(options);

    await chooseOption(user, filterLabel, optionLabel);

    expect(listVisitDates()).toEqual(expectedDates);
  });

  it('offers to clear filters that match nothing', async () => {
    const { user } = await renderApp(options);
    await chooseOption(user, 'Product', 'Dysport');
    await chooseOption(user, 'Zone', 'Cheeks');

    await pressButton(user, 'Clear filters');

    expect(listVisitDates()).toHaveLength(3);
  });

  it.each([
    [false, '2 visits'],
    [true, '2 visits · $480'],
  ])('with isPremium %s, heads a year with "%s"', async (isPremium, expectedText) => {
    await renderApp({ ...options, isPremium });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('mounts only the first cards of a long history', async () => {
    await renderApp({ url: '/history', treatments: buildTreatments({ count: 200 }) });

    expect(listVisitDates().length).toBeLessThan(30);
  });
});

describe('Visit Detail', () => {
  const options = { url: '/visit/visit', treatments: [buildTreatment({ id: 'visit' })] };

  it('shows an edit after Save', async () => {
    const { user } = await renderApp(options);
    await pressButton(user, 'Edit');

    await fillRow(user, 'Forehead', { amount: '22' });
    await pressButton(user, 'Save');

    expect(screen.getByText('Botox · 22 units')).toBeOnTheScreen();
  });

  it('keeps a stored price through Edit and Save in fr-FR', async () => {
    const zones = [{ priceCents: 125050, currency: 'EUR' }];
    const treatments = [buildTreatment({ id: 'visit', zones })];
    const { user, services } = await renderApp({ ...options, treatments, locale: 'fr-FR' });
    await pressButton(user, 'Edit');

    await enterText(user, 'Notes', 'Retouche prévue');
    await pressButton(user, 'Save');

    expect(readStoredDocument(services)).toMatchObject({
      treatments: [{ notes: 'Retouche prévue' }],
      zoneTreatments: [{ priceCents: 125050, currency: 'EUR' }],
    });
  });

  it('returns to an empty Home after the only visit is deleted', async () => {
    const { user } = await renderApp(options);

    await pressButton(user, 'Delete visit');
    await pressButton(user, 'Delete');

    expect(screen.getByText('No treatments yet')).toBeOnTheScreen();
  });

  it('says how many photos a deletion removes', async () => {
    const photos = [buildPhoto({ treatmentId: 'visit' }), buildPhoto({ treatmentId: 'visit' })];
    const { user } = await renderApp({ ...options, photos });

    await pressButton(user, 'Delete visit');

    expect(screen.getByText(/^This also deletes 2 photos\./)).toBeOnTheScreen();
  });
});

describe('Zone Detail', () => {
  const treatments = [buildTreatment({ daysAgo: 70 }), buildTreatment({ daysAgo: 210 })];

  it.each(['Fading', '20 units', 'Jan 30', 'Reminder on Jan 16', '90 days', 'Jun 14, 2026'])(
    'shows "%s"',
    async (text) => {
      await renderApp({ url: '/zone/forehead', treatments });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('links to a zone with the same wear-off date', async () => {
    const { user } = await renderApp({
      url: '/zone/forehead',
      treatments: [buildTreatment({ zones: ['forehead', 'glabella'] })],
    });

    await pressButton(user, 'Glabella');

    expect(screen).toHavePathname('/zone/glabella');
  });

  it('says that a reminder whose time has passed is due', async () => {
    await renderApp({ url: '/zone/forehead', treatments: [buildTreatment({ daysAgo: 80 })] });

    expect(screen.getByText('Reminder due')).toBeOnTheScreen();
  });

  it('preselects an untreated zone in the form', async () => {
    const { user } = await renderApp({ url: '/zone/templeR' });

    await pressButton(user, 'Log treatment');

    expect(screen.getByLabelText('Temples amount')).toBeOnTheScreen();
  });

  it('shows a zone without records as untreated', async () => {
    await renderApp({ url: '/zone/chin', treatments });

    expect(screen.getByText('Untreated')).toBeOnTheScreen();
  });
});

it.each(['/visit/missing', '/zone/elbow', '/log?edit=missing', '/log?repeat=missing', '/missing'])(
  'shows the not-found screen for %s',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);
