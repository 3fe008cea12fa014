import { sumBy } from '../collections';

/** An axis-aligned box, in pixels from the top left of the image. */
export interface TextBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

interface LevelledBox extends TextBox {
  /** Where the row through the centre of the box meets the left edge of the image. */
  rowY: number;
}

/** Slopes up to 0.09, about 5 degrees, are tried in both directions. */
const SLOPE_STEP = 0.003;
const SLOPE_STEP_COUNT = 30;
/** A row has few columns, so a box is compared with this many that follow it. */
const NEIGHBOUR_COUNT = 4;

/** Fractions of the text height. */
const ALIGNMENT_TOLERANCE = 0.4;
const ROW_TOLERANCE = 0.6;

function levelBoxes(boxes: readonly TextBox[], slope: number): LevelledBox[] {
  return boxes
    .map((box) => ({ ...box, rowY: box.y + box.height / 2 - slope * (box.x + box.width / 2) }))
    .sort((first, second) => first.rowY - second.rowY);
}

/** Two boxes that cover the same column cannot be on one row. */
function sharesColumn(first: TextBox, second: TextBox): boolean {
  const overlap =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  return overlap > Math.min(first.width, second.width) / 2;
}

/** 1 for two boxes side by side on exactly the same row, falling to 0 at the tolerance. */
function scorePair(first: LevelledBox, second: LevelledBox): number {
  if (sharesColumn(first, second)) return 0;
  const tolerance = ALIGNMENT_TOLERANCE * Math.min(first.height, second.height);
  const distance = Math.abs(first.rowY - second.rowY);
  return distance < tolerance ? 1 - distance / tolerance : 0;
}

function scoreAlignment(boxes: readonly LevelledBox[]): number {
  const scores = boxes.map((box, index) =>
    sumBy(boxes.slice(index + 1, index + 1 + NEIGHBOUR_COUNT), (other) => scorePair(box, other)),
  );
  return sumBy(scores, (score) => score);
}

/**
 * The slope that lines up the most boxes. Any two boxes line up at some slope, so a tilt must
 * gain more than one pair, and a steeper tilt must gain more.
 */
function estimateSlope(boxes: readonly TextBox[]): number {
  let best = { slope: 0, score: -Infinity };
  for (let step = -SLOPE_STEP_COUNT; step <= SLOPE_STEP_COUNT; step += 1) {
    const slope = step * SLOPE_STEP;
    const penalty = step === 0 ? 0 : 1 + Math.abs(step) / SLOPE_STEP_COUNT;
    const score = scoreAlignment(levelBoxes(boxes, slope)) - penalty;
    if (score > best.score) best = { slope, score };
  }
  return best.slope;
}

function fitsRow(row: readonly LevelledBox[], box: LevelledBox): boolean {
  const rowY = sumBy(row, (member) => member.rowY) / row.length;
  const height = Math.min(box.height, sumBy(row, (member) => member.height) / row.length);
  const isLevel = box.rowY - rowY <= ROW_TOLERANCE * height;
  return isLevel && !row.some((member) => sharesColumn(member, box));
}

/** OCR returns a price column apart from its items; this restores the printed rows, top first. */
export function joinBoxes(boxes: readonly TextBox[]): string[] {
  const textBoxes = boxes.filter((box) => box.text.trim() !== '');
  const rows: LevelledBox[][] = [];
  for (const box of levelBoxes(textBoxes, estimateSlope(textBoxes))) {
    const row = rows.at(-1);
    if (row && fitsRow(row, box)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) =>
    row
      .sort((first, second) => first.x - second.x)
      .map((box) => box.text.trim())
      .join(' '),
  );
}
