import { DURATION_RANGE, LEAD_RANGE, parseDayCount } from './dayCountInput';

it.each([
  ['14', 14],
  [' 60 ', 60],
  ['1095', 1095],
  ['1,095', 1095],
])('parses the duration "%s" as %i', (text, expected) => {
  expect(parseDayCount(text, DURATION_RANGE, 'en-US')).toBe(expected);
});

it.each(['', '13', '1096', '60.5', '-60', '1e2', 'sixty'])('refuses the duration "%s"', (text) => {
  expect(parseDayCount(text, DURATION_RANGE, 'en-US')).toBeNull();
});

it.each([
  ['0', 0],
  ['60', 60],
  ['61', null],
  ['', null],
])('parses the lead "%s" as %s', (text, expected) => {
  expect(parseDayCount(text, LEAD_RANGE, 'en-US')).toBe(expected);
});
