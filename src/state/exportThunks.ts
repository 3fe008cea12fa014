import { buildCsv } from '@/engine/export/csv';
import { getCsvFileName, getPaperSize, getPdfFileName } from '@/engine/export/exportFiles';
import { renderReportHtml } from '@/engine/export/reportHtml';
import type { Services } from '@/services/services';
import type { ShareRequest } from '@/services/sharing';

import { refreshClock } from './clockSlice';
import { selectReport } from './exportSelectors';
import { selectAccess, selectTimeline, selectToday, selectVisits } from './selectors';
import type { AppThunk, RootState } from './store';

/** `shared` includes a share sheet that the user cancelled; the platforms do not report that. */
export type ExportResult = 'shared' | 'premiumRequired' | 'writeFailed' | 'shareFailed';

export type ExportThunk = AppThunk<Promise<ExportResult>>;

type WriteFile = (state: RootState, services: Services) => Promise<ShareRequest>;

/**
 * The file stays in the cache until the next launch, because on Android the share can resolve
 * before the receiving app has read it. Never rejects.
 */
function shareExport(writeFile: WriteFile): ExportThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(refreshClock());
    if (!selectAccess(getState()).canExport) return 'premiumRequired';
    const request = await writeFile(getState(), services).catch(() => null);
    if (!request) return 'writeFailed';
    return services.sharing.shareFile(request).then(
      () => 'shared',
      () => 'shareFailed',
    );
  };
}

export function exportPdf({ includesSpend }: { includesSpend: boolean }): ExportThunk {
  return shareExport(async (state, { printer, files }) => {
    const printedUri = await printer.printToFile({
      html: renderReportHtml(selectReport(state, includesSpend)),
      paperSize: getPaperSize(state.clock.locale.regionCode),
    });
    const uri = await files.moveToExports(printedUri, getPdfFileName(selectToday(state)));
    return { uri, mimeType: 'application/pdf' };
  });
}

export function exportCsv(): ExportThunk {
  return shareExport(async (state, { files }) => {
    const csv = buildCsv(selectVisits(state), selectTimeline(state).touchUpRecordIds);
    const file = await files.createExportFile(getCsvFileName(selectToday(state)));
    await file.write(new TextEncoder().encode(csv)).finally(() => file.close());
    return { uri: file.uri, mimeType: 'text/csv' };
  });
}
