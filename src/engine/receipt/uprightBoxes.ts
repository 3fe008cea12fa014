import { sumBy } from '../collections';
import type { TextBox } from './joinBoxes';

/** In pixels from the top left of the image. */
interface Point {
  x: number;
  y: number;
}

export interface RecognizedLine {
  text: string;
  /** Clockwise from the top left of the text, wherever that is in the image. */
  corners: [Point, Point, Point, Point];
}

/** The direction of the text in radians. Long lines give it best, and weigh most in the sum. */
function getTextAngle(lines: readonly RecognizedLine[]): number {
  return Math.atan2(
    sumBy(lines, ({ corners: [topLeft, topRight] }) => topRight.y - topLeft.y),
    sumBy(lines, ({ corners: [topLeft, topRight] }) => topRight.x - topLeft.x),
  );
}

/** Rotates all lines together so that the text of a tilted or sideways photo runs horizontally. */
export function toUprightBoxes(lines: readonly RecognizedLine[]): TextBox[] {
  const angle = getTextAngle(lines);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return lines.map(({ text, corners }) => {
    const xValues = corners.map(({ x, y }) => x * cosine + y * sine);
    const yValues = corners.map(({ x, y }) => y * cosine - x * sine);
    const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
    return { text, x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
  });
}
