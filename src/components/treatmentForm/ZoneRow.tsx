import { memo, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { formatPriceText, hasTypedPrice, type PriceMode } from '@/engine/draft/draft';
import { getRowPrices } from '@/engine/draft/prices';
import { splitRow } from '@/engine/draft/rows';
import { formatZoneList, getZone } from '@/engine/zones';
import type { ZoneId } from '@/types/zone';

import { AmountFields } from './AmountFields';
import { useDraftForm, useNumberFormat } from './DraftForm';
import { PriceField } from './PriceField';
import { ProductField } from './ProductField';
import { RowExtras } from './RowExtras';
import { useDraftRow } from './useDraftRow';

function ComputedPrice({ index }: { index: number }): ReactElement {
  const { control } = useDraftForm();
  const format = useNumberFormat();
  const cents = useWatch({
    control,
    compute: (draft) => getRowPrices(draft, format.locale)[index] ?? null,
  });
  return <Text variant="section">{formatPriceText(cents, format)}</Text>;
}

function RowTitle({ index, zoneIds }: { index: number; zoneIds: ZoneId[] }): ReactElement {
  const { updateDraft } = useDraftForm();
  const title = formatZoneList(zoneIds);
  const isPair = zoneIds.length > 1;
  const hint = isPair ? 'both sides' : zoneIds.map((id) => getZone(id).area.hint).join('');
  return (
    <Row fill wrap style={styles.title}>
      <Text variant="rowTitle">
        {title}{' '}
        <Text variant="caption" tone="subtle">
          {hint.toLowerCase()}
        </Text>
      </Text>
      {isPair && (
        <TextButton
          label="Split"
          accessibilityLabel={`Split ${title}`}
          onPress={() =>
            updateDraft(({ rows }, format) => ({ rows: splitRow(rows, index, format) }))
          }
        />
      )}
    </Row>
  );
}

interface ZoneRowProps {
  index: number;
  priceMode: PriceMode;
}

export const ZoneRow = memo(function ZoneRow({ index, priceMode }: ZoneRowProps): ReactNode {
  const { row, getError, removeRow } = useDraftRow(index);
  if (!row) return null;
  const title = formatZoneList(row.zoneIds);
  const isPriceTyped = hasTypedPrice(row, priceMode);
  const fieldProps = { index, row, title };

  return (
    <Column style={styles.row}>
      <Row style={styles.heading}>
        <RowTitle index={index} zoneIds={row.zoneIds} />
        {!isPriceTyped && <ComputedPrice index={index} />}
        <IconButton variant="plain" icon="close" label={`Remove ${title}`} onPress={removeRow} />
      </Row>
      <Column gap="xs">
        <Row wrap gap="sm" align="stretch">
          <ProductField {...fieldProps} hasError={Boolean(getError('productId'))} />
          <AmountFields {...fieldProps} />
          {isPriceTyped && (
            <PriceField
              isOnCard
              isErrorHidden
              name={`rows.${index}.priceText`}
              label="Price"
              accessibilityLabel={`${title} price`}
              scannedText={row.scanned.priceText}
              style={styles.price}
            />
          )}
        </Row>
        <FieldError message={getError('productId')} />
        <FieldError message={getError('amountText')} />
        <FieldError message={getError('priceText')} />
      </Column>
      <RowExtras {...fieldProps} />
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  heading: { marginRight: -SPACING.md },
  title: { columnGap: SPACING.xs },
  price: { flexGrow: 3, flexBasis: 92 },
});
