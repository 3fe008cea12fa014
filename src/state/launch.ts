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

async function readDocument({ files, storage, system }: Services): Promise<ReadResult> {
  try {
    const json = await storage.getItem(DOCUMENT_KEY);
    if (json !== null) return parseDocument(json);
    // AsyncStorage resets itself after some failures, which would look like a fresh install.
    if ((await files.listPrivateFiles()).length > 0) return { ok: false, fault: 'missing' };
  } catch {
    return { ok: false, fault: 'unreadable' };
  }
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
