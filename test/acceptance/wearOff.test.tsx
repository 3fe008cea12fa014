import { screen } from 'expo-router/testing-library';

import { buildTreatment } from '../builders';
import { renderApp } from '../renderApp';
import { chooseDate, pressButton, toggleSwitch } from '../screenActions';
import { listReminderDates } from '../serviceQueries';

describe('lip filler dissolved on day 40', () => {
  async function reportDissolved() {
    const zones = [{ zoneId: 'lips', productId: 'restylaneKysse', amount: 1, priceCents: 65000 }];
    const treatments = [buildTreatment({ daysAgo: 40, zones })];
    const app = await renderApp({ url: '/zone/lips', treatments });
    await pressButton(app.user, 'It has worn off');
    await pressButton(app.user, 'Mark as worn off');
    await pressButton(app.user, 'Keep 180 days');
    return app;
  }

  it('is worn off', async () => {
    await reportDissolved();

    expect(screen.getByText('Worn off')).toBeOnTheScreen();
  });

  it('has no reminder', async () => {
    const { services } = await reportDissolved();

    expect(listReminderDates(services)).toEqual([]);
  });

  it('keeps its spend', async () => {
    await reportDissolved();

    expect(screen.getByText('$650')).toBeOnTheScreen();
  });

  it('leaves Next to fade', async () => {
    const { user } = await reportDissolved();

    await pressButton(user, 'Back');

    expect(screen.getByText('All zones worn off or untreated')).toBeOnTheScreen();
  });

  it('gets its countdown and reminder back on undo', async () => {
    const { user, services } = await reportDissolved();

    await pressButton(user, 'Undo “It has worn off”');

    expect(screen.getByText('140')).toBeOnTheScreen();
    expect(listReminderDates(services)).toEqual(['2027-05-16']);
  });
});

it('uses 75 days for the next visit after a forehead wore off on day 75', async () => {
  const treatments = [buildTreatment({ daysAgo: 80 })];
  const { user, services } = await renderApp({ url: '/zone/forehead', treatments });
  await pressButton(user, 'It has worn off');
  await chooseDate(user, services, 'Worn off on', '2027-01-05');
  await pressButton(user, 'Mark as worn off');
  await pressButton(user, 'Use 75 days');
  await pressButton(user, 'Back');

  await pressButton(user, 'Repeat');
  await pressButton(user, 'Save');
  await pressButton(user, 'Back');

  expect(screen.getByRole('button', { name: 'Fresh' })).toHaveTextContent(/75 days left/);
});

describe('chin neurotoxin two months after chin filler', () => {
  const filler = { zoneId: 'chin', productId: 'juvedermVolux', amount: 1 };
  const treatments = [
    buildTreatment({ date: '2026-09-01', zones: [filler] }),
    buildTreatment({ date: '2026-11-01', zones: ['chin'] }),
  ];

  it('follows the neurotoxin on Home', async () => {
    await renderApp({ treatments });

    expect(screen.getByRole('button', { name: 'Fading' })).toHaveTextContent(/^Chin.*Botox/);
  });

  it('lists the filler as "Also active"', async () => {
    await renderApp({ url: '/zone/chin', treatments });

    expect(screen.getByText('Also active')).toBeOnTheScreen();
    expect(screen.getByText('234 days left')).toBeOnTheScreen();
  });

  it.each([
    [true, ['2027-01-16', '2027-08-18']],
    [false, ['2027-01-16']],
  ])('with isPremium %s, schedules %j', async (isPremium, expectedDates) => {
    const { services } = await renderApp({ treatments, isPremium });

    expect(listReminderDates(services)).toEqual(expectedDates);
  });

  it('can end the filler and undo that', async () => {
    const { user } = await renderApp({ url: '/zone/chin', treatments });
    await pressButton(user, 'Filler has worn off');
    await pressButton(user, 'Mark as worn off');
    await pressButton(user, 'Keep 365 days');

    await pressButton(user, 'Undo “Filler has worn off”');

    expect(screen.getByText('234 days left')).toBeOnTheScreen();
  });
});

it('leaves the other side running when only one side has worn off', async () => {
  const treatments = [buildTreatment({ daysAgo: 60, zones: ['crowsFeetL', 'crowsFeetR'] })];
  const { user, services } = await renderApp({ url: '/zone/crowsFeetL', treatments });
  await pressButton(user, 'It has worn off');
  await toggleSwitch('Both sides');

  await pressButton(user, 'Mark as worn off');

  expect(screen.queryByText('Use 60 days')).toBeNull();
  expect(listReminderDates(services)).toEqual(['2027-01-26']);
});
