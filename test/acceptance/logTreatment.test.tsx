import { screen } from 'expo-router/testing-library';

import { createCustomProduct } from '@/engine/products';

import { buildProvider, buildTreatment } from '../builders';
import { readStoredDocument } from '../createTestServices';
import { chooseRadio, fillRow, searchProduct, toggleCheckbox } from '../formActions';
import { relaunchApp, renderApp } from '../renderApp';
import {
  chooseDate,
  chooseOption,
  doubleTapButton,
  enterText,
  pressButton,
  tapZone,
} from '../screenActions';
import { readZoneTreatments } from '../serviceQueries';

async function openFilledForm(options = {}) {
  const app = await renderApp({ url: '/log', ...options });
  await tapZone('forehead');
  await fillRow(app.user, 'Forehead', { product: 'Botox', amount: '20', price: '240' });
  return app;
}

describe('check 2: Forehead and Glabella', () => {
  async function fillVisit() {
    const app = await renderApp();
    await pressButton(app.user, 'Log treatment');
    await tapZone('forehead');
    await tapZone('glabella');
    await fillRow(app.user, 'Forehead', { product: 'Botox', amount: '20', price: '240' });
    await fillRow(app.user, 'Glabella', { amount: '20', price: '260' });
    return app;
  }

  it('shows live totals in the form', async () => {
    await fillVisit();

    expect(screen.getByLabelText('Total $500. 40 units · Botox')).toBeOnTheScreen();
  });

  it('shows 40 units, $500 and 1 brand on the saved visit', async () => {
    const { user } = await fillVisit();

    await pressButton(user, 'Save');

    expect(screen.getByText('40 units')).toBeOnTheScreen();
    expect(screen.getByText('$500')).toBeOnTheScreen();
    expect(screen.getByText('1 brand')).toBeOnTheScreen();
  });

  it('shows both zones as fresh after a relaunch', async () => {
    const { user, services } = await fillVisit();
    await pressButton(user, 'Save');

    await relaunchApp(services);

    const freshRows = screen.getAllByRole('button', { name: 'Fresh' });
    expect(freshRows).toHaveLength(2);
    expect(freshRows[0]).toHaveTextContent(/^Forehead.*90 days left/);
    expect(freshRows[1]).toHaveTextContent(/^Glabella.*90 days left/);
  });
});

describe('bad input', () => {
  it.each([
    [{ amount: '0' }, 'The amount must be more than 0.'],
    [{ amount: '-5' }, 'The amount must be more than 0.'],
    [{ amount: '2o' }, 'Enter the amount as a number, with up to 3 decimals.'],
    [{ price: '-1' }, 'The price can’t be negative.'],
    [{ lot: 'L'.repeat(41) }, 'Keep the lot number to 40 characters or fewer.'],
  ])('keeps %j, shows its message and stores nothing', async (fields, message) => {
    const { user, services } = await openFilledForm();
    await fillRow(user, 'Forehead', fields);

    await pressButton(user, 'Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(Object.values(fields)[0])).toBeOnTheScreen();
    expect(readZoneTreatments(services)).toEqual([]);
  });

  it('rejects a future date', async () => {
    const { user, services } = await openFilledForm();
    await chooseDate(user, services, 'Date', '2027-01-11');

    await pressButton(user, 'Save');

    expect(screen.getByText('The date can’t be in the future.')).toBeOnTheScreen();
    expect(readZoneTreatments(services)).toEqual([]);
  });

  it('requires a zone', async () => {
    const { user } = await renderApp({ url: '/log' });

    await pressButton(user, 'Save');

    expect(screen.getByText('Choose at least one zone.')).toBeOnTheScreen();
  });

  it('requires a product', async () => {
    const { user } = await renderApp({ url: '/log' });
    await tapZone('lips');

    await pressButton(user, 'Save');

    expect(screen.getByText('Choose a product.')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores one visit after a double tap', async () => {
    const { services } = await openFilledForm();

    await doubleTapButton('Save');

    expect(readZoneTreatments(services)).toHaveLength(1);
  });

  it('keeps the input after a failed write, and saves it on retry', async () => {
    const { user, services } = await openFilledForm();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await pressButton(user, 'Save');
    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();

    await pressButton(user, 'Try again');

    expect(readZoneTreatments(services)).toMatchObject([{ amount: 20, priceCents: 24000 }]);
  });

  it('keeps a row’s values when an earlier row is removed', async () => {
    const { user, services } = await openFilledForm();
    await tapZone('chin');
    await fillRow(user, 'Chin', { amount: '6', price: '70' });

    await pressButton(user, 'Remove Forehead');
    await pressButton(user, 'Save');

    expect(readZoneTreatments(services)).toMatchObject([
      { zoneId: 'chin', amount: 6, priceCents: 7000 },
    ]);
  });

  it('stores a pair chosen from the list as two halves', async () => {
    const { user, services } = await renderApp({ url: '/log' });
    await pressButton(user, 'Choose from list');
    await toggleCheckbox(user, 'Right masseter');
    await pressButton(user, 'Done');
    await fillRow(user, 'Masseters', { product: 'Botox', amount: '25', price: '100.01' });

    await pressButton(user, 'Save');

    expect(readZoneTreatments(services)).toMatchObject([
      { zoneId: 'masseterL', amount: 12.5, priceCents: 5001 },
      { zoneId: 'masseterR', amount: 12.5, priceCents: 5000 },
    ]);
  });

  it('copies a lot number that is still being typed to the product’s other rows', async () => {
    const { user, services } = await openFilledForm();
    await tapZone('chin');
    await fillRow(user, 'Chin', { amount: '6', price: '70' });
    await pressButton(user, 'Chin: Add lot number');
    await user.type(screen.getByLabelText('Chin lot number'), 'C48', { skipBlur: true });

    await pressButton(user, 'Save');

    expect(readZoneTreatments(services).map((row) => row.lotNumber)).toEqual(['C48', 'C48']);
  });
});

describe('providers and products', () => {
  it('defaults to the last provider used', async () => {
    const providers = [buildProvider({ id: 'last' })];
    const treatments = [buildTreatment({ daysAgo: 30, providerId: 'last' })];
    const { user, services } = await openFilledForm({ providers, treatments });

    await pressButton(user, 'Save');

    expect(readStoredDocument(services).treatments[1].providerId).toBe('last');
  });

  it('stores a new provider only on Save', async () => {
    const { user, services } = await openFilledForm();
    await chooseOption(user, 'Provider', 'Add a provider…');
    await enterText(user, 'Name', ' Halcyon  Skin Bar ');
    await pressButton(user, 'Add provider');
    expect(readStoredDocument(services).providers).toEqual([]);

    await pressButton(user, 'Save');

    expect(readStoredDocument(services).providers).toMatchObject([{ name: 'Halcyon Skin Bar' }]);
  });

  it('stores a custom product with the default duration of its category', async () => {
    const { user, services } = await openFilledForm();
    await searchProduct(user, 'Forehead', 'House Gel');
    await pressButton(user, 'Add “House Gel”');
    await chooseRadio(user, 'Filler');
    await enterText(user, 'Syringe size in mL', '0,8');
    await pressButton(user, 'Add product');

    await pressButton(user, 'Save');

    expect(readStoredDocument(services).customProducts).toMatchObject([
      { brandName: 'House Gel', defaultDurationDays: 365, syringeSizeMl: 0.8 },
    ]);
  });

  it('lets a custom name be added again, to correct its category', async () => {
    const fields = { id: 'gel', brandName: 'House Gel', category: 'filler', syringeSizeMl: null };
    const { user } = await openFilledForm({ customProducts: [createCustomProduct(fields)] });

    await searchProduct(user, 'Forehead', 'House Gel');

    expect(screen.getByRole('button', { name: 'Add “House Gel”' })).toBeOnTheScreen();
  });

  it('offers no custom product for a name that differs only in case and accents', async () => {
    const { user } = await openFilledForm();

    await searchProduct(user, 'Forehead', 'JUVEDERM voluma');

    expect(screen.getByRole('radio', { name: 'Juvéderm Voluma' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Add “/)).toBeNull();
  });
});
