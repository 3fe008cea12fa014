import { isInAppPath } from './inAppPath';

describe('isInAppPath', () => {
  it.each(['/', '/log', '/log?repeat=visit-1', '/export/pdf'])('accepts %s', (value) => {
    expect(isInAppPath(value)).toBe(true);
  });

  it.each([
    [''],
    ['log'],
    ['//example.com'],
    ['/\\example.com'],
    ['/\t/example.com'],
    ['https://example.com/log'],
    [['/log', '/export/pdf']],
    [undefined],
  ])('rejects %j', (value) => {
    expect(isInAppPath(value)).toBe(false);
  });
});
