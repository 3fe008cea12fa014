import { createTagFinder } from '../phrases';

/** Codes that are also words on a receipt, such as GEL and PEN, are left out. */
export const findCurrencyMarks = createTagFinder({
  dollar: '$',
  yen: '¥',
  krone: 'kr',
  rupee: 'rs',
  AED: 'aed',
  AUD: 'aud, a$, au$',
  BRL: 'brl, r$',
  CAD: 'cad, c$, ca$',
  CHF: 'chf',
  CZK: 'czk, kč',
  DKK: 'dkk',
  EUR: '€, eur, euro, euros',
  GBP: '£, gbp',
  HKD: 'hkd, hk$',
  INR: '₹, inr',
  JPY: 'jpy',
  KRW: '₩, krw',
  KWD: 'kwd',
  MXN: 'mxn, mx$',
  MYR: 'myr, rm',
  NOK: 'nok',
  NZD: 'nzd, nz$',
  PLN: 'pln, zł',
  SEK: 'sek',
  SGD: 'sgd, s$',
  THB: 'thb',
  USD: 'usd, us$',
  ZAR: 'zar',
});

/** The currencies that share a sign. The first applies when the locale uses none of them. */
export const CURRENCIES_BY_SHARED_SIGN: Readonly<Record<string, readonly string[]>> = {
  dollar: ['USD', 'ARS', 'AUD', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD', 'UYU'],
  yen: ['JPY', 'CNY'],
  rupee: ['INR', 'LKR', 'NPR', 'PKR'],
  krone: ['SEK', 'DKK', 'ISK', 'NOK'],
};

export const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM'.split(' ');
