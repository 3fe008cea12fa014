import { useState, type ReactElement } from 'react';

import { ExportScreen } from '@/components/export/ExportScreen';
import { ReportPreview } from '@/components/export/ReportPreview';
import { RowGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { selectReport } from '@/state/exportSelectors';
import { exportPdf } from '@/state/exportThunks';
import { useAppSelector } from '@/state/hooks';

export default function ExportPdfScreen(): ReactElement {
  const [includesSpend, setIncludesSpend] = useState(true);
  const report = useAppSelector((state) => selectReport(state, includesSpend));
  return (
    <ExportScreen
      format="PDF"
      createExport={() => exportPdf({ includesSpend })}
      lockedTitle="A summary for your injector"
      lockedMessage="With Premium, share a PDF of your face map, doses and recent visits."
    >
      <RowGroup>
        <SwitchRow
          icon="wallet-outline"
          title="Include spend"
          subtitle="Visit costs and this year’s total"
          isOn={includesSpend}
          onChange={setIncludesSpend}
        />
      </RowGroup>
      <ReportPreview report={report} />
    </ExportScreen>
  );
}
