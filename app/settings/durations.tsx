import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DurationRows } from '@/components/durations/DurationRows';
import { DurationSheet } from '@/components/durations/DurationSheet';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/data/categories';
import { findDurationEntry } from '@/engine/durationEntries';
import { useAppSelector } from '@/state/hooks';
import { selectDurationEntries } from '@/state/settingsSelectors';
import { PRODUCT_CATEGORIES, type ProductCategory } from '@/types/product';

const CATEGORY_OPTIONS = PRODUCT_CATEGORIES.map((value) => ({
  value,
  label: CATEGORIES[value].label,
}));

export default function DurationsScreen(): ReactElement {
  const params = useLocalSearchParams<{ zone?: string; category?: string }>();
  const entries = useAppSelector(selectDurationEntries);
  const [editedEntry, setEditedEntry] = useState(() =>
    findDurationEntry(entries, params.zone, params.category),
  );
  const [category, setCategory] = useState<ProductCategory>(editedEntry?.category ?? 'neurotoxin');
  const treatedEntries = entries.filter((entry) => entry.isTreated);
  const otherEntries = entries.filter((entry) => !entry.isTreated && entry.category === category);

  return (
    <Screen header={<StackHeader title="Durations" />}>
      <Text tone="subtle">
        Results last differently for everyone. Set how long yours do, and your countdowns and
        reminders follow.
      </Text>
      {treatedEntries.length > 0 && (
        <Section title="Your zones">
          <DurationRows entries={treatedEntries} onSelect={setEditedEntry} />
        </Section>
      )}
      <Section title={treatedEntries.length > 0 ? 'Other zones' : 'All zones'}>
        <SegmentedControl<ProductCategory>
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
        {otherEntries.length > 0 && (
          <DurationRows entries={otherEntries} onSelect={setEditedEntry} />
        )}
      </Section>
      <Text variant="caption" tone="subtle" align="center">
        Defaults are starting points, not clinical claims.
      </Text>
      {editedEntry && (
        <DurationSheet
          key={editedEntry.id}
          entry={editedEntry}
          onClosed={() => setEditedEntry(undefined)}
        />
      )}
    </Screen>
  );
}
