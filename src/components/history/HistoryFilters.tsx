import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Option } from '@/components/ui/option';
import { SelectChip } from '@/components/ui/SelectChip';
import { Row } from '@/components/ui/Stacks';
import { SPACING } from '@/constants/layout';
import type { HistoryFilter } from '@/engine/history';
import { sortProducts } from '@/engine/products';
import { listProviderOptions } from '@/engine/providerOptions';
import { formatZoneList, getAreaZoneIds, groupByArea, isZoneId } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectProviders, selectUsedProducts, selectZoneStatuses } from '@/state/selectors';

const ALL = 'all';

interface FilterChipProps {
  label: string;
  options: Option[];
  value: string | null;
  onChange(value: string | null): void;
}

function FilterChip({ label, options, value, onChange }: FilterChipProps): ReactElement {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <SelectChip
      label={label}
      text={selectedOption?.label ?? label}
      isActive={value !== null}
      options={[{ value: ALL, label: `All ${label.toLowerCase()}s` }, ...options]}
      value={value ?? ALL}
      onChange={(nextValue) => onChange(nextValue === ALL ? null : nextValue)}
    />
  );
}

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  const providerOptions = listProviderOptions(useAppSelector(selectProviders));
  const productOptions = sortProducts(useAppSelector(selectUsedProducts)).map((product) => ({
    value: product.id,
    label: product.brandName,
  }));
  const zoneOptions = groupByArea(useAppSelector(selectZoneStatuses)).map(([{ zoneId }]) => ({
    value: zoneId,
    label: formatZoneList(getAreaZoneIds(zoneId)),
  }));

  return (
    <Row wrap style={styles.filters}>
      <FilterChip
        label="Provider"
        options={providerOptions}
        value={filter.providerId}
        onChange={(providerId) => onChange({ ...filter, providerId })}
      />
      <FilterChip
        label="Product"
        options={productOptions}
        value={filter.productId}
        onChange={(productId) => onChange({ ...filter, productId })}
      />
      <FilterChip
        label="Zone"
        options={zoneOptions}
        value={filter.zoneId}
        onChange={(zoneId) => onChange({ ...filter, zoneId: isZoneId(zoneId) ? zoneId : null })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { columnGap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
