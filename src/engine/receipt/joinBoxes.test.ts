import * as fc from 'fast-check';

import { joinBoxes, type TextBox } from './joinBoxes';
import { tiltBoxes } from '../../../scripts/receipts/scoreRows';

function buildBox(text: string, x: number, y: number): TextBox {
  return { text, x, y, width: text.length * 12, height: 20 };
}

const BOXES = [
  buildBox('Larkspur Aesthetics', 180, 0),
  buildBox('Botox', 0, 60),
  buildBox('Juvederm Voluma', 0, 88),
  buildBox('Total', 0, 116),
  buildBox('20', 330, 60),
  buildBox('1', 342, 88),
  buildBox('$240.00', 516, 60),
  buildBox('$800.00', 516, 88),
  buildBox('$1,040.00', 492, 116),
];
const ROWS = [
  'Larkspur Aesthetics',
  'Botox 20 $240.00',
  'Juvederm Voluma 1 $800.00',
  'Total $1,040.00',
];

describe('joinBoxes', () => {
  it('joins columns into rows whatever the order of the boxes', () => {
    const shuffledBoxes = fc.shuffledSubarray(BOXES, { minLength: BOXES.length });

    fc.assert(
      fc.property(shuffledBoxes, (boxes) => {
        expect(joinBoxes(boxes)).toEqual(ROWS);
      }),
    );
  });

  it.each([-4, -2, 1, 3, 4])('tolerates a tilt of %d degrees', (degrees) => {
    expect(joinBoxes(tiltBoxes(BOXES, degrees))).toEqual(ROWS);
  });

  it('does not tilt a level image to join boxes from adjacent rows', () => {
    expect(joinBoxes([buildBox('Receipt', 0, 0), buildBox('No. 12', 500, 28)])).toEqual([
      'Receipt',
      'No. 12',
    ]);
  });

  it('keeps overlapping boxes of one column apart', () => {
    expect(joinBoxes([buildBox('Botox', 0, 0), buildBox('Dysport', 0, 10)])).toEqual([
      'Botox',
      'Dysport',
    ]);
  });

  it('drops blank boxes', () => {
    expect(joinBoxes([buildBox(' ', 0, 0)])).toEqual([]);
  });
});
