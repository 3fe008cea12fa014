import { pressButton, scrollToText } from '../actions';
import { keepVisits } from '../keepVisits';

const pdf = { scenario: 'premium', path: '/export/pdf' };
const csv = { scenario: 'premium', path: '/export/csv' };

export const screens = [
  { ...pdf, name: 'export-pdf' },
  { ...pdf, name: 'export-pdf-visits', prepare: (page) => scrollToText(page, 'Recent visits') },
  { ...pdf, name: 'export-pdf-locked', scenario: 'free' },
  { ...pdf, name: 'export-pdf-empty', configure: keepVisits(0, 0) },
  {
    ...pdf,
    name: 'export-pdf-stress',
    scenario: 'stress',
    prepare: (page) => scrollToText(page, 'Zones'),
  },
  {
    ...pdf,
    name: 'export-pdf-pending',
    configure: (services) => {
      services.printer.printToFile = () => new Promise(() => {});
    },
    prepare: (page) => pressButton(page, 'Share PDF'),
  },
  { ...csv, name: 'export-csv' },
  { ...csv, name: 'export-csv-locked', scenario: 'lapsed' },
  {
    ...csv,
    name: 'export-csv-failed',
    configure: (services) => {
      services.files.createExportFile = () => Promise.reject(new Error('disk is full'));
    },
    async prepare(page) {
      await pressButton(page, 'Share CSV');
      await page.getByRole('alert').waitFor();
    },
  },
];
