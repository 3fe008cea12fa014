import { screen } from 'expo-router/testing-library';

import { settleApp } from './renderApp';
import { enterText, pressButton } from './screenActions';

export async function chooseRadio(user, name) {
  await user.press(screen.getByRole('radio', { name }));
  await settleApp();
}

export async function toggleCheckbox(user, name) {
  await user.press(screen.getByRole('checkbox', { name }));
  await settleApp();
}

export async function searchProduct(user, rowTitle, query) {
  await pressButton(user, new RegExp(`^${rowTitle} product, `));
  await enterText(user, 'Search or add your own', query);
}

export async function chooseProduct(user, rowTitle, productName) {
  await searchProduct(user, rowTitle, productName);
  await chooseRadio(user, productName);
}

/** Fills the given fields of the form row whose zones are `rowTitle`. */
export async function fillRow(user, rowTitle, { product, amount, price, lot }) {
  if (product !== undefined) await chooseProduct(user, rowTitle, product);
  if (amount !== undefined) await enterText(user, `${rowTitle} amount`, amount);
  if (price !== undefined) await enterText(user, `${rowTitle} price`, price);
  if (lot !== undefined) {
    await pressButton(user, new RegExp(`^${rowTitle}: (Add lot|Lot)`));
    await enterText(user, `${rowTitle} lot number`, lot);
  }
}
