import { joinBoxes, type TextBox } from '@/engine/receipt/joinBoxes';

import type { Outcome } from './scoreReceipts';

export interface LabelledBoxes {
  id: string;
  boxes: TextBox[];
  expected: { lines: string[] };
}

const TILT_DEGREES = [0, 2, -2];

/** Moves and enlarges each box as rotating the image about its top left corner would. */
export function tiltBoxes(boxes: readonly TextBox[], degrees: number): TextBox[] {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return boxes.map((box) => {
    const [centreX, centreY] = [box.x + box.width / 2, box.y + box.height / 2];
    const width = box.width * cosine + box.height * Math.abs(sine);
    const height = box.height * cosine + box.width * Math.abs(sine);
    const x = centreX * cosine - centreY * sine - width / 2;
    const y = centreX * sine + centreY * cosine - height / 2;
    return { text: box.text, x, y, width, height };
  });
}

/** Whether each labelled row is rebuilt exactly. Sorting by text removes the reading order. */
export function scoreRows({ id, boxes, expected }: LabelledBoxes): Outcome[] {
  const unorderedBoxes = [...boxes].sort((first, second) => first.text.localeCompare(second.text));
  return TILT_DEGREES.flatMap((degrees) => {
    const rows = joinBoxes(tiltBoxes(unorderedBoxes, degrees));
    return expected.lines.map((line, index) => ({
      receiptId: id,
      field: `rows, tilted ${degrees}°`,
      isCorrect: rows.includes(line),
      expected: line,
      actual: rows[index] ?? null,
    }));
  });
}
