import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { CATEGORIES } from '@/data/categories';
import type { DurationEntry } from '@/engine/durationEntries';
import { formatCount } from '@/engine/format';

interface DurationRowsProps {
  entries: DurationEntry[];
  onSelect(entry: DurationEntry): void;
}

/** An untreated entry omits its category, which the control above its list already shows. */
function formatSubtitle(entry: DurationEntry): string | undefined {
  const parts = [
    ...(entry.isTreated ? [CATEGORIES[entry.category].label] : []),
    ...(entry.overrideDays === null ? [] : [`Default ${formatCount(entry.defaultDays, 'day')}`]),
  ];
  return parts.length > 0 ? parts.join(' · ') : undefined;
}

/** The user's own value is a badge, with the default in the subtitle. */
export function DurationRows({ entries, onSelect }: DurationRowsProps): ReactElement {
  return (
    <RowGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={entry.label}
          subtitle={formatSubtitle(entry)}
          value={entry.overrideDays === null ? formatCount(entry.defaultDays, 'day') : undefined}
          accessory={
            entry.overrideDays !== null && <Badge label={formatCount(entry.overrideDays, 'day')} />
          }
          onPress={() => onSelect(entry)}
        />
      ))}
    </RowGroup>
  );
}
