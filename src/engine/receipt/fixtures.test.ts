import { join } from 'node:path';

import {
  readJsonLines,
  scoreReceipt,
  type LabelledReceipt,
} from '../../../scripts/receipts/scoreReceipts';

const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/receipts');

// tesseract.jsonl holds OCR boxes, so its receipts also pass through the row builder.
describe.each(['clinic', 'variedA', 'variedB', 'variedC', 'tesseract'])('%s.jsonl', (name) => {
  const receipts = readJsonLines<LabelledReceipt>(join(FIXTURE_DIRECTORY, `${name}.jsonl`));

  it.each(receipts)('parses $id as labelled', (receipt) => {
    expect(scoreReceipt(receipt).filter((outcome) => !outcome.isCorrect)).toEqual([]);
  });
});
