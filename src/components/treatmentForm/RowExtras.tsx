import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';

import { useDraftForm } from './DraftForm';
import type { RowFieldProps } from './rowFieldProps';

/** The line below a row's fields: the lot number and "I wasn’t told". */
export function RowExtras({ index, row, title }: RowFieldProps): ReactElement {
  const { control, updateDraft, setTypedLotIndex, applyTypedLot } = useDraftForm();
  const { field: lot, fieldState } = useController({ control, name: `rows.${index}.lotNumber` });
  const [isLotRevealed, setIsLotRevealed] = useState(false);
  const isLotScanned = lot.value === row.scanned.lotNumber;
  const hasLotField = isLotRevealed || isLotScanned || fieldState.invalid;
  const lotLabel = lot.value ? `Lot ${lot.value}` : 'Add lot number';

  function toggleAmountUnknown(): void {
    updateDraft(({ rows }) => ({
      rows: rows.map((current, rowIndex) =>
        rowIndex === index ? { ...current, isAmountUnknown: !current.isAmountUnknown } : current,
      ),
    }));
  }

  return (
    <Row wrap justify="space-between" style={styles.line}>
      {hasLotField ? (
        <TextField
          isOnCard
          label="Lot number"
          accessibilityLabel={`${title} lot number`}
          autoFocus={isLotRevealed}
          autoCapitalize="characters"
          autoCorrect={false}
          value={lot.value}
          error={fieldState.error?.message}
          isHighlighted={isLotScanned}
          onChangeText={(text) => {
            setIsLotRevealed(true);
            setTypedLotIndex(index);
            lot.onChange(text);
          }}
          onBlur={() => {
            applyTypedLot();
            lot.onBlur();
          }}
          style={styles.lotField}
        />
      ) : (
        <TextButton
          label={lotLabel}
          accessibilityLabel={`${title}: ${lotLabel}`}
          onPress={() => setIsLotRevealed(true)}
        />
      )}
      <Touchable
        role="checkbox"
        aria-label={`${title}: I wasn’t told the amount`}
        aria-checked={row.isAmountUnknown}
        onPress={toggleAmountUnknown}
        style={styles.checkbox}
      >
        <Icon
          name={row.isAmountUnknown ? 'checkmark-circle' : 'ellipse-outline'}
          size={17}
          tone={row.isAmountUnknown ? 'accent' : 'subtle'}
        />
        <Text variant="caption" tone="subtle">
          I wasn’t told
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACING.md },
  lotField: { flexGrow: 1, flexBasis: 150, marginVertical: SPACING.sm },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
