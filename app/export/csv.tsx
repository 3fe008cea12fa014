import type { ReactElement } from 'react';

import { CsvSummary } from '@/components/export/CsvSummary';
import { ExportScreen } from '@/components/export/ExportScreen';
import { exportCsv } from '@/state/exportThunks';

export default function ExportCsvScreen(): ReactElement {
  return (
    <ExportScreen
      format="CSV"
      createExport={exportCsv}
      lockedTitle="Your log as a spreadsheet"
      lockedMessage="With Premium, export every treatment with its date, product, amount, price and lot number."
    >
      <CsvSummary />
    </ExportScreen>
  );
}
