import { formatDate } from './format';

it('formats the Gregorian date in a locale whose default calendar differs', () => {
  expect(formatDate('2027-01-10', 'th-TH', 'long')).toContain('2027');
});
