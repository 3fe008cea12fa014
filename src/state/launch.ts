import { createEmptyDocument, FALLBACK_CURRENCY, parseDocument } from '@/engine/document';
import type { Services } from '@/services/services';
import type { LogDocument } from '@/types/document';

import { refreshClock } from './clockSlice';
import { loadCachedEntitlement } from './entitlementSlice';
import { documentLoaded } from './events';
import { loadFailed, type LoadFault } from './loadSlice';
import { DOCUMENT_KEY } from './storageKeys';
import type { AppThunk } from './store';

type ReadResult = { ok: true; document: LogDocument } | { ok: false; fault: LoadFault };

async function readDocument({ storage, system }: Services): Promise<ReadResult> {
  let json: string | null;
  try {
    json = await storage.getItem(DOCUMENT_KEY);
  } catch {
    return { ok: false, fault: 'unreadable' };
  }
  if (json !== null) return parseDocument(json);
  const currency = system.getLocale().currencyCode ?? FALLBACK_CURRENCY;
  return { ok: true, document: createEmptyDocument(currency) };
}

/** Loads the stored data. After a failure nothing is written and no file is deleted. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(refreshClock());
    const [result] = await Promise.all([readDocument(services), dispatch(loadCachedEntitlement())]);
    dispatch(result.ok ? documentLoaded(result.document) : loadFailed(result.fault));
  };
}
