import { createSampleId } from '../../dev/scenarios/sampleHistory';
import { pressButton, scrollToText, tapZone } from '../actions';
import { scanReceipt, searchProduct } from '../formActions';

const newForm = { scenario: 'premium', path: '/log' };
const repeatForm = { scenario: 'premium', path: `/log?repeat=${createSampleId('visit', 4)}` };
const fillerEditPath = `/log?edit=${createSampleId('visit', 3)}`;

const showDetails = (page) => scrollToText(page, 'What you had');

async function choosePriceMode(page, modeLabel, fieldLabel, text) {
  await page.getByRole('radio', { name: modeLabel }).click();
  await page.getByLabel(fieldLabel).fill(text);
  await page.getByLabel(fieldLabel).blur();
  await showDetails(page);
}

export const screens = [
  { name: 'form-new', ...newForm },
  { name: 'form-repeat', ...repeatForm },
  { name: 'form-rows', ...repeatForm, prepare: showDetails },
  { name: 'form-filler', scenario: 'stress', path: fillerEditPath, prepare: showDetails },
  {
    name: 'form-per-unit',
    ...repeatForm,
    prepare: (page) => choosePriceMode(page, 'Per unit', 'Botox price per unit', '12'),
  },
  {
    name: 'form-one-total',
    ...repeatForm,
    async prepare(page) {
      await page.getByRole('checkbox').first().click();
      await choosePriceMode(page, 'One total', 'Total price', '280');
    },
  },
  {
    name: 'form-errors',
    ...newForm,
    async prepare(page) {
      await tapZone(page, 'lips');
      await pressButton(page, 'Save');
      await page.getByText('Choose a product.').waitFor();
      await showDetails(page);
    },
  },
  {
    name: 'form-zone-list',
    ...repeatForm,
    prepare: (page) => pressButton(page, 'Choose from list'),
  },
  { name: 'form-product', ...repeatForm, prepare: (page) => searchProduct(page, 'Forehead', '') },
  {
    name: 'form-product-search',
    ...repeatForm,
    prepare: (page) => searchProduct(page, 'Forehead', 'volift'),
  },
  {
    name: 'form-product-custom',
    ...repeatForm,
    async prepare(page) {
      await searchProduct(page, 'Forehead', 'House Gel');
      await pressButton(page, /^Add “/);
      await page.getByRole('radio', { name: 'Filler' }).click();
    },
  },
  {
    name: 'form-provider',
    ...newForm,
    prepare: (page) => page.getByLabel('Provider', { exact: true }).selectOption('Add a provider…'),
  },
  {
    name: 'form-discard',
    ...newForm,
    async prepare(page) {
      await tapZone(page, 'forehead');
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'form-profile-free',
    scenario: 'free',
    path: '/log',
    prepare: (page) => page.getByRole('radio', { name: 'Right' }).last().click(),
  },
  { name: 'scan-source', ...newForm, prepare: (page) => pressButton(page, 'Scan receipt') },
  { name: 'scan-review', ...newForm, prepare: scanReceipt },
  {
    name: 'scan-rows',
    ...newForm,
    async prepare(page) {
      await scanReceipt(page);
      await showDetails(page);
    },
  },
  {
    name: 'scan-unreadable',
    ...newForm,
    configure: (services) => void (services.receiptReader.isReadable = false),
    prepare: scanReceipt,
  },
];
