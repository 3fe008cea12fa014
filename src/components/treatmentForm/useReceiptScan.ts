import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { applyReceipt } from '@/engine/draft/applyReceipt';
import { isReceiptUsable } from '@/engine/receipt/isReceiptUsable';
import { parseReceipt } from '@/engine/receipt/parseReceipt';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/state/hooks';
import { selectLocale, selectProducts, selectProviders, selectToday } from '@/state/selectors';

import { useDraftForm } from './DraftForm';

export type ScanStatus = 'idle' | 'reading' | 'read' | 'unreadable';

export interface ReceiptScan {
  status: ScanStatus;
  /** Reads the cached image at `uri` into the draft, and takes over deleting the file. */
  scanImage(uri: string): Promise<void>;
}

/** A failed deletion of the image is ignored, because the next launch clears the cache. */
export function useReceiptScan(): ReceiptScan {
  const { files, receiptReader, system } = useServices();
  const store = useAppStore();
  const { control, updateDraft } = useDraftForm();
  const receiptUri = useWatch({ control, name: 'receiptUri' });
  const [status, setStatus] = useState<ScanStatus>('idle');
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (receiptUri === null) return;
    return () => void files.deleteCacheFile(receiptUri).catch(() => undefined);
  }, [files, receiptUri]);

  async function scanImage(uri: string): Promise<void> {
    setStatus('reading');
    const lines = await receiptReader.read(uri).catch(() => []);
    const state = store.getState();
    const locale = selectLocale(state);
    const receipt = parseReceipt(lines, { locale, today: selectToday(state) });
    if (!isMounted.current || !isReceiptUsable(receipt)) {
      setStatus('unreadable');
      await files.deleteCacheFile(uri).catch(() => undefined);
      return;
    }
    const context = {
      locale,
      products: selectProducts(state),
      providers: selectProviders(state),
      createId: system.createId,
    };
    updateDraft((draft) => ({ ...applyReceipt(draft, receipt, context), receiptUri: uri }));
    setStatus('read');
  }

  return { status, scanImage };
}
