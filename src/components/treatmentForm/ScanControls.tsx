import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { ImageSourceSheet } from '@/components/photos/ImageSourceSheet';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useColors } from '@/constants/theme';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

import { useDraftForm } from './DraftForm';
import type { ReceiptScan, ScanStatus } from './useReceiptScan';

export function ScanButton({ scan }: { scan: ReceiptScan }): ReactElement {
  const canScan = useAppSelector((state) => selectAccess(state).canScanReceipts);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton
        label="Scan receipt"
        icon={canScan ? 'receipt-outline' : 'lock-closed-outline'}
        disabled={scan.status === 'reading'}
        onPress={() => (canScan ? setIsSheetOpen(true) : router.navigate('/paywall'))}
      />
      <ImageSourceSheet
        title="Scan receipt"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPicked={scan.scanImage}
      >
        <Text tone="subtle">
          Lay it flat, in good light. It’s read on this phone, and you check everything before
          saving.
        </Text>
      </ImageSourceSheet>
    </>
  );
}

export function ScanResult({ status }: { status: ScanStatus }): ReactNode {
  const { accent } = useColors();
  switch (status) {
    case 'idle':
      return null;
    case 'reading':
      return (
        <RowGroup>
          <ListRow
            icon="scan-outline"
            title="Reading your receipt…"
            accessory={<ActivityIndicator aria-label="Reading" color={accent} />}
          />
        </RowGroup>
      );
    case 'read':
      return (
        <Banner
          icon="scan-outline"
          tone="fading"
          message="Highlighted fields came from your receipt. Check them before you save."
        />
      );
    case 'unreadable':
      return (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message="Couldn't read this receipt — fill in manually"
        />
      );
  }
}

export function KeepReceiptSwitch(): ReactElement {
  const { control } = useDraftForm();
  const { field } = useController({ control, name: 'isReceiptKept' });
  return (
    <SwitchRow
      title="Keep receipt image"
      subtitle="Stored with this visit, on this phone"
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
