import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldFrame';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { assignZones } from '@/engine/draft/applyReceipt';
import { getRowAmount } from '@/engine/draft/prices';
import { toggleZoneId } from '@/engine/draft/rows';
import { formatAmount } from '@/engine/totals';
import type { ZoneId } from '@/types/zone';

import { useDraftForm, useNumberFormat } from './DraftForm';
import { useDraftProduct } from './useDraftProducts';
import { useDraftRow } from './useDraftRow';
import { ZoneChecklist } from './ZoneChecklist';

/** A receipt line that names no zone. It waits until the user assigns zones or discards it. */
export function ScannedLine({ index }: { index: number }): ReactNode {
  const { updateDraft } = useDraftForm();
  const { locale } = useNumberFormat();
  const { row, getError, removeRow } = useDraftRow(index);
  const productName = useDraftProduct(row?.productId ?? null)?.brandName ?? '';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [zoneIds, setZoneIds] = useState<ZoneId[]>([]);
  if (!row) return null;

  const amount = getRowAmount(row, locale);
  const details = [amount && formatAmount(amount, row.unitType, locale), row.priceText];

  function assignChosenZones(): void {
    updateDraft(({ rows }, format) => ({ rows: assignZones(rows, index, zoneIds, format) }));
    setZoneIds([]);
  }

  return (
    <Column style={styles.line}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="rowTitle">{productName}</Text>
        <Badge label="Needs a zone" tone="fading" />
      </Row>
      <Text variant="caption" tone="subtle">
        {['From your receipt', ...details].filter(Boolean).join(' · ')}
      </Text>
      <FieldError message={getError('zoneIds')} />
      <Row wrap justify="space-between">
        <TextButton
          icon="list"
          label="Choose zones"
          accessibilityLabel={`Choose zones for ${productName}`}
          onPress={() => setIsSheetOpen(true)}
        />
        <TextButton
          tone="subtle"
          label="Discard"
          accessibilityLabel={`Discard ${productName}`}
          onPress={removeRow}
        />
      </Row>
      <Sheet
        isTall
        title={productName}
        isOpen={isSheetOpen}
        onClose={() => {
          setZoneIds([]);
          setIsSheetOpen(false);
        }}
        onClosed={assignChosenZones}
        footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
      >
        <Text tone="subtle">
          The amount and price are split equally between the zones you pick.
        </Text>
        <ZoneChecklist
          selectedZoneIds={zoneIds}
          onToggle={(zoneId) => setZoneIds(toggleZoneId(zoneIds, zoneId))}
        />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: 14, paddingBottom: SPACING.xs, gap: 2 } });
