import { listCurrencyOptions } from './currencies';

it('labels a currency with its code and name', () => {
  expect(listCurrencyOptions('USD')).toContainEqual({ value: 'EUR', label: 'EUR · Euro' });
});

it('lists the current currency once', () => {
  expect(listCurrencyOptions('USD').filter(({ value }) => value === 'USD')).toHaveLength(1);
});

it('sorts an unknown current currency among the others', () => {
  expect(listCurrencyOptions('AAA')[0]).toEqual({ value: 'AAA', label: 'AAA' });
});
