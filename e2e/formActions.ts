import { pressButton } from './actions';

export async function searchProduct(page, rowTitle, query) {
  await pressButton(page, new RegExp(`^${rowTitle} product, `));
  await page.getByLabel('Search or add your own').fill(query);
}

/** Fills the given fields of the form row whose zones are `rowTitle`. */
export async function fillRow(page, rowTitle, { product, amount, price }) {
  if (product) {
    await searchProduct(page, rowTitle, product);
    await page.getByRole('radio', { name: product, exact: true }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  if (amount) await page.getByLabel(`${rowTitle} amount`, { exact: true }).fill(amount);
  if (price) await page.getByLabel(`${rowTitle} price`, { exact: true }).fill(price);
}

export async function scanReceipt(page) {
  await pressButton(page, 'Scan receipt');
  await pressButton(page, /library/i);
  await page.getByText(/came from your receipt|read this receipt/).waitFor();
}
