import { parseReceipt } from './parseReceipt';

function parseDate(lines: string[], locale = 'en-US'): string | null {
  return parseReceipt(lines, { locale, today: '2027-05-01' }).date;
}

describe('receipt date', () => {
  it.each([
    ['en-GB', '2027-04-03'],
    ['en-US', '2027-03-04'],
  ])('reads 03/04/2027 in %s as %s', (locale, expected) => {
    expect(parseDate(['03/04/2027'], locale)).toBe(expected);
  });

  it.each([
    'November 14th, 2026',
    '14-Nov-26',
    '2026-11-14',
    '14.11.26 15:37',
    '14. November 2026',
    'le 14 novembre 2026',
    '14 de noviembre de 2026',
    'Date/Time: 20261114/191204',
    '1l/14/2O26',
  ])('reads %s', (text) => {
    expect(parseDate([text])).toBe('2026-11-14');
  });

  it('takes the order from an unambiguous date on the same receipt', () => {
    expect(parseDate(['Date 03/04/2027', 'Due 17/04/2027'])).toBe('2027-04-03');
  });

  it('reads the day first on a foreign receipt', () => {
    expect(parseDate(['03/04/2027', 'Total £200.00'])).toBe('2027-04-03');
  });

  it('prefers the treatment date to the invoice date', () => {
    expect(parseDate(['Invoice date: 03/20/2027', 'Date of service: 03/15/2027'])).toBe(
      '2027-03-15',
    );
  });

  it('matches dates to the column titles above them', () => {
    expect(parseDate(['Due date Invoice date', '03/29/2027 03/15/2027'])).toBe('2027-03-15');
  });

  it('accepts today', () => {
    expect(parseDate(['Date: May 1, 2027'])).toBe('2027-05-01');
  });

  it.each([
    ['a future date', ['Date: May 2, 2027']],
    ['a date that does not exist', ['Date: 02/30/2027']],
    ['a birth date', ['DOB: 03/17/1991']],
    ['a lot expiry', ['Lot C8841C3 Exp 03/17/2027']],
    ['a next appointment', ['Next appointment: 03/17/2027']],
    ['a date below an upcoming heading', ['Upcoming appointments', 'March 17, 2027']],
    ['both ends of an offer period', ['Valid 03/01/2027 - 03/17/2027']],
    ['a telephone number', ['01.02.12.10.15']],
  ])('ignores %s', (_, lines) => {
    expect(parseDate(lines)).toBeNull();
  });
});
