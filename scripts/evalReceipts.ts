import { parseArgs } from 'node:util';

import { groupBy } from '@/engine/collections';

import { readJsonLines, scoreReceipts, type LabelledReceipt } from './receipts/scoreReceipts';

const { values, positionals: paths } = parseArgs({
  options: { errors: { type: 'boolean' } },
  allowPositionals: true,
});

if (paths.length === 0) {
  console.error('Usage: npm run eval:receipts -- [--errors] FILE...');
  process.exit(2);
}

for (const path of paths) {
  const receipts = readJsonLines<LabelledReceipt>(path);
  const outcomes = scoreReceipts(receipts);
  console.log(`${path}: ${receipts.length} receipts`);

  for (const [field, fieldOutcomes] of groupBy(outcomes, (outcome) => outcome.field)) {
    const correctCount = fieldOutcomes.filter((outcome) => outcome.isCorrect).length;
    const percentage = ((100 * correctCount) / fieldOutcomes.length).toFixed(1);
    console.log(
      `  ${field.padEnd(22)}${percentage.padStart(5)}%  ${correctCount}/${fieldOutcomes.length}`,
    );
  }

  if (values.errors) {
    for (const { receiptId, field, expected, actual } of outcomes.filter(
      (outcome) => !outcome.isCorrect,
    )) {
      console.log(
        `${receiptId} ${field}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
      );
    }
  }
}
