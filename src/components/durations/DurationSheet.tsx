import { useState, type ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { FaceThumbnail } from '@/components/faceMap/FaceThumbnail';
import { DayCountField } from '@/components/settings/DayCountField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { CATEGORIES } from '@/data/categories';
import { DURATION_RANGE, formatDayRangeError, parseDayCount } from '@/engine/dayCountInput';
import { previewWearOffDate, type DurationEntry } from '@/engine/durationEntries';
import { formatCount, formatShortDate } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectToday } from '@/state/selectors';
import { updateDuration } from '@/state/settingsThunks';

function DurationSummary({ entry, days }: { entry: DurationEntry; days: number }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const { zoneIds, category, defaultDays } = entry;
  const wearOffDate = previewWearOffDate(entry, days);
  return (
    <Row gap="lg">
      <FaceThumbnail zoneIds={zoneIds} />
      <Column fill>
        <Text variant="overline" tone="accent">
          {CATEGORIES[category].label}
          {zoneIds.length > 1 && ', both sides'}
        </Text>
        <Text variant="subtitle">{formatCount(days, 'day')}</Text>
        <Text variant="caption" tone="subtle">
          Default: {formatCount(defaultDays, 'day')}
        </Text>
        {wearOffDate && (
          <Text variant="caption" tone="subtle">
            Estimated wear-off: {formatShortDate(wearOffDate, locale, today)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface DurationSheetProps {
  entry: DurationEntry;
  onClosed(): void;
}

/** Opens when it is mounted. */
export function DurationSheet({ entry, onClosed }: DurationSheetProps): ReactElement {
  const { zoneIds, category, defaultDays, overrideDays } = entry;
  const { commit, isPending, errorMessage } = useCommit();
  const locale = useAppSelector(selectLocale);
  const [isOpen, setIsOpen] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const storedDays = overrideDays ?? defaultDays;
  const [text, setText] = useState(String(storedDays));
  const days = parseDayCount(text, DURATION_RANGE, locale);

  async function storeOverride(nextDays: number | null): Promise<void> {
    if (await commit(updateDuration({ zoneIds, category, days: nextDays }))) setIsOpen(false);
  }

  function saveDays(): void {
    setIsSubmitted(true);
    if (days !== null) storeOverride(days === defaultDays ? null : days);
  }

  return (
    <Sheet
      title={entry.label}
      isOpen={isOpen}
      onClose={() => !isPending && setIsOpen(false)}
      onClosed={onClosed}
      footer={<Button label="Save" isBusy={isPending} onPress={saveDays} />}
    >
      <DurationSummary entry={entry} days={days ?? storedDays} />
      <DayCountField
        accessibilityLabel="Duration in days"
        range={DURATION_RANGE}
        text={text}
        onChangeText={setText}
        error={
          isSubmitted && days === null ? formatDayRangeError(DURATION_RANGE, locale) : errorMessage
        }
      />
      {overrideDays !== null && (
        <TextButton
          icon="refresh-outline"
          label={`Reset to ${formatCount(defaultDays, 'day')}`}
          disabled={isPending}
          onPress={() => storeOverride(null)}
        />
      )}
    </Sheet>
  );
}
