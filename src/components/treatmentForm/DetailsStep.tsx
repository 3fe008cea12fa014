import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectChip } from '@/components/ui/SelectChip';
import { listCurrencyOptions } from '@/engine/currencies';
import type { PriceMode } from '@/engine/draft/draft';
import { changeCurrency, changePriceMode } from '@/engine/draft/prices';

import { useDraftForm, useNumberFormat } from './DraftForm';
import { KeepReceiptSwitch } from './ScanControls';
import { ScannedLine } from './ScannedLine';
import { SharedPriceFields } from './SharedPriceFields';
import { StepSection } from './StepSection';
import { ZoneRow } from './ZoneRow';

const PRICE_MODE_OPTIONS: Option<PriceMode>[] = [
  { value: 'perZone', label: 'Price per zone' },
  { value: 'perUnit', label: 'Per unit' },
  { value: 'total', label: 'One total' },
];

const CurrencyChip = memo(function CurrencyChip(): ReactElement {
  const { updateDraft } = useDraftForm();
  const { currency, locale } = useNumberFormat();
  return (
    <SelectChip
      label="Currency"
      text={currency}
      options={listCurrencyOptions(currency)}
      value={currency}
      onChange={(value) => updateDraft((draft) => changeCurrency(draft, value, locale))}
    />
  );
});

function TouchUpSwitch(): ReactElement {
  const { control } = useDraftForm();
  const { field } = useController({ control, name: 'isTouchUp' });
  return (
    <SwitchRow
      title="This was a touch-up"
      subtitle="Keeps your current countdowns"
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

interface DetailsStepProps {
  /** Reports a row's offset within the card of rows. */
  onRowLayout(rowIndex: number, offset: number): void;
}

export const DetailsStep = memo(function DetailsStep({
  onRowLayout,
}: DetailsStepProps): ReactElement {
  const { control, updateDraft } = useDraftForm();
  const [priceMode, receiptUri] = useWatch({ control, name: ['priceMode', 'receiptUri'] });
  const rowZoneKeys = useWatch({
    control,
    name: 'rows',
    compute: (rows) => rows.map((row) => row.zoneIds.join()),
  });

  return (
    <StepSection stepNumber={3} title="What you had" action={<CurrencyChip />}>
      <SegmentedControl
        isSunken
        label="Pricing"
        options={PRICE_MODE_OPTIONS}
        value={priceMode}
        onChange={(mode) =>
          updateDraft((draft, { locale }) => changePriceMode(draft, mode, locale))
        }
      />
      <SharedPriceFields priceMode={priceMode} />
      <RowGroup>
        {rowZoneKeys.length === 0 && (
          <ListRow
            icon="hand-left-outline"
            title="Tap the zones you had treated"
            subtitle="Each one gets its own row here."
          />
        )}
        {rowZoneKeys.map((zoneKey, index) => (
          <View
            key={`${index} ${zoneKey}`}
            onLayout={(event) => onRowLayout(index, event.nativeEvent.layout.y)}
          >
            {zoneKey ? (
              <ZoneRow index={index} priceMode={priceMode} />
            ) : (
              <ScannedLine index={index} />
            )}
          </View>
        ))}
      </RowGroup>
      <RowGroup>
        <TouchUpSwitch />
        {receiptUri !== null && <KeepReceiptSwitch />}
      </RowGroup>
    </StepSection>
  );
});
