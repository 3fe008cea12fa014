import { parseArgs } from 'node:util';

import { groupBy } from '@/engine/collections';

import {
  readJsonLines,
  scoreReceipt,
  type LabelledReceipt,
  type Outcome,
} from './receipts/scoreReceipts';
import { scoreRows, type LabelledBoxes } from './receipts/scoreRows';

function printAccuracy(outcomes: readonly Outcome[]): void {
  for (const [field, fieldOutcomes] of groupBy(outcomes, (outcome) => outcome.field)) {
    const correctCount = fieldOutcomes.filter((outcome) => outcome.isCorrect).length;
    const percentage = ((100 * correctCount) / fieldOutcomes.length).toFixed(1);
    console.log(
      `  ${field.padEnd(22)}${percentage.padStart(5)}%  ${correctCount}/${fieldOutcomes.length}`,
    );
  }
}

function printErrors(outcomes: readonly Outcome[]): void {
  for (const { receiptId, field, isCorrect, expected, actual } of outcomes) {
    if (isCorrect) continue;
    const mismatch = `expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
    console.log(`${receiptId} ${field}: ${mismatch}`);
  }
}

const { values, positionals: paths } = parseArgs({
  options: { errors: { type: 'boolean' } },
  allowPositionals: true,
});

if (paths.length === 0) {
  console.error('Usage: npm run eval:receipts -- [--errors] FILE...');
  process.exit(2);
}

for (const path of paths) {
  const records = readJsonLines<LabelledReceipt | LabelledBoxes>(path);
  const outcomes = records.flatMap((record) =>
    'locale' in record ? scoreReceipt(record) : scoreRows(record),
  );
  console.log(`${path}: ${records.length} receipts`);
  printAccuracy(outcomes);
  if (values.errors) printErrors(outcomes);
}
