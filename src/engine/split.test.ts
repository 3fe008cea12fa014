import * as fc from 'fast-check';

import { sumBy } from './collections';
import { splitAmount, splitEqually } from './split';

it('gives the remainder of a split to the first parts', () => {
  expect(splitEqually(10000, 3)).toEqual([3334, 3333, 3333]);
});

it('splits an amount in thousandths', () => {
  expect(splitAmount(0.555, 2)).toEqual([0.278, 0.277]);
});

it('returns parts that sum to the total', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 31 }), (total, partCount) => {
      expect(sumBy(splitEqually(total, partCount), (part) => part)).toBe(total);
    }),
  );
});
