import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { formatProductAndDose } from '@/engine/doseText';
import { formatPriceTotal } from '@/engine/totals';
import type { ZoneRecord } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

interface RecordRowProps {
  title: string;
  /** One record, or the two sides of a pair that share a lot number. */
  records: [ZoneRecord, ...ZoneRecord[]];
  onPress(): void;
}

export function RecordRow({ title, records, onPress }: RecordRowProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const [{ lotNumber }] = records;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column fill>
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="section">{formatPriceTotal(records, locale)}</Text>
        </Row>
        <Text variant="caption" tone="subtle">
          {formatProductAndDose(records, locale)}
          {lotNumber !== null && ` · Lot\u00a0${lotNumber}`}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} tone="subtle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: { columnGap: SPACING.md },
});
