import { useMemo, type ReactElement } from 'react';

import { Divider } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/constants/theme';
import { formatMoney } from '@/engine/format';
import { sumSpendByBrand, sumSpendByZone, type SpendGroup } from '@/engine/insights/spend';
import { sumAmountsByZone, type ZoneAmounts } from '@/engine/insights/zoneAmounts';
import { formatEachSide, joinSides } from '@/engine/sides';
import { formatPriceTotal } from '@/engine/totals';
import type { Visit, ZoneRecord } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

import { ListSection } from './ListSection';
import { ValueRow } from './ValueRow';

const BAR_HEIGHT = 6;

interface SpendSectionProps {
  title: string;
  /** Largest first. */
  groups: SpendGroup[];
  currency: string;
  getNote?(group: SpendGroup): string | null;
}

function SpendSection({ title, groups, currency, getNote }: SpendSectionProps): ReactElement {
  const { chartFill } = useColors();
  const locale = useAppSelector(selectLocale);
  const maxCents = Math.max(1, groups[0]?.cents ?? 0);
  const renderGroup = (group: SpendGroup): ReactElement => (
    <Column key={group.label} gap="xs">
      <ValueRow
        label={group.label}
        value={formatMoney({ cents: group.cents, currency }, locale)}
        note={getNote?.(group) ?? null}
      />
      <ProgressBar ratio={group.cents / maxCents} color={chartFill} height={BAR_HEIGHT} />
    </Column>
  );
  return <ListSection title={title} items={groups} renderItem={renderGroup} />;
}

function renderZoneAmounts({ label, products }: ZoneAmounts, index: number): ReactElement {
  return (
    <Column key={label} gap="md">
      {index > 0 && <Divider />}
      <Column gap="xs">
        <Text role="heading" variant="overline" tone="accent">
          {label}
        </Text>
        {products.map(({ productId, productName, amountText, note }) => (
          <ValueRow key={productId} label={productName} value={amountText} note={note} />
        ))}
      </Column>
    </Column>
  );
}

interface BreakdownsProps {
  visits: readonly Visit[];
  /** The records of `visits` that are in `currency`. */
  records: ZoneRecord[];
  currency: string;
}

export function Breakdowns({ visits, records, currency }: BreakdownsProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const brands = useMemo(() => sumSpendByBrand(records), [records]);
  const zones = useMemo(() => sumSpendByZone(records), [records]);
  const amounts = useMemo(() => sumAmountsByZone(visits, locale), [visits, locale]);

  function getSidesNote(group: SpendGroup): string | null {
    const sides = formatEachSide(group.records, (side) => formatPriceTotal(side, locale));
    return sides && joinSides(sides);
  }

  return (
    <>
      <SpendSection title="By brand" groups={brands} currency={currency} />
      <Deferred>
        <SpendSection title="By zone" groups={zones} currency={currency} getNote={getSidesNote} />
        <ListSection
          title="Units per zone"
          items={amounts}
          renderItem={renderZoneAmounts}
          footnote="Each product is counted separately, because units differ between brands."
        />
      </Deferred>
    </>
  );
}
