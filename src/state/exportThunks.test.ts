import { exportCsv, exportPdf } from './exportThunks';
import { buildTreatment } from '../../test/builders';
import { launchStore } from '../../test/launchStore';

const launchPremium = (options) =>
  launchStore({ isPremium: true, treatments: [buildTreatment()], ...options });
const exportPdfWithSpend = () => exportPdf({ includesSpend: true });

describe.each([
  ['PDF', exportPdfWithSpend, 'Evenfall-summary-2027-01-10.pdf', 'application/pdf'],
  ['CSV', exportCsv, 'Evenfall-treatments-2027-01-10.csv', 'text/csv'],
])('the %s export', (_format, createExport, fileName, mimeType) => {
  const uri = `file:///cache/${fileName}`;

  it('shares a file with a dated name', async () => {
    const { store, services } = await launchPremium();

    await store.dispatch(createExport());

    expect(services.sharing.requests).toEqual([{ uri, mimeType }]);
  });

  it('keeps exactly that file after the share resolves', async () => {
    const { store, services } = await launchPremium();

    await store.dispatch(createExport());

    expect([...services.files.cacheFiles.keys()]).toEqual([uri]);
  });

  it('is deleted at the next launch', async () => {
    const { store, services } = await launchPremium();
    await store.dispatch(createExport());

    await launchStore({ services });

    expect(services.files.cacheFiles.size).toBe(0);
  });

  it('writes nothing for a free user', async () => {
    const { store, services } = await launchPremium({ isPremium: false });

    expect(await store.dispatch(createExport())).toBe('premiumRequired');
    expect(services.files.cacheFiles.size).toBe(0);
  });

  it('refuses once the subscription has lapsed', async () => {
    const { store, services } = await launchPremium();
    services.system.setNow('2029-01-10T12:00:00');

    expect(await store.dispatch(createExport())).toBe('premiumRequired');
  });

  it('reports a share sheet that cannot open', async () => {
    const { store, services } = await launchPremium();
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('share in progress'));

    expect(await store.dispatch(createExport())).toBe('shareFailed');
  });
});

it.each([
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['en-GB', 'A4'],
  ['ja-JP', 'A4'],
])('prints for %s on %s', async (locale, paperSize) => {
  const { store, services } = await launchPremium({ locale });

  await store.dispatch(exportPdfWithSpend());

  expect(services.printer.requests).toMatchObject([{ paperSize }]);
});

it('writes a decimal point in the CSV of a German phone', async () => {
  const zones = [{ amount: 0.5, priceCents: 24950, currency: 'EUR' }];
  const { store, services } = await launchPremium({
    locale: 'de-DE',
    treatments: [buildTreatment({ zones })],
  });

  await store.dispatch(exportCsv());

  const [bytes] = services.files.cacheFiles.values();
  expect(Buffer.from(bytes).toString()).toContain(',0.5,units,249.50,');
});

it('closes the CSV and shares nothing when the write fails', async () => {
  const { store, services } = await launchPremium();
  const file = { write: jest.fn().mockRejectedValue(new Error('disk is full')), close: jest.fn() };
  jest.spyOn(services.files, 'createExportFile').mockResolvedValue(file);

  expect(await store.dispatch(exportCsv())).toBe('writeFailed');
  expect(file.close).toHaveBeenCalledTimes(1);
  expect(services.sharing.requests).toEqual([]);
});
