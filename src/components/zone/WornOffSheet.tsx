import { useState, type ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/DateField';
import { SwitchRow } from '@/components/ui/ListRow';
import { getLastRecord } from '@/engine/countdowns';
import { formatDateOrToday } from '@/engine/format';
import { getObservedDurationDays } from '@/engine/zoneDetail';
import { getAreaZoneIds } from '@/engine/zones';
import type { CountdownGroup } from '@/engine/zoneStatus';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectToday } from '@/state/selectors';
import { updateDuration } from '@/state/settingsThunks';
import { endCountdowns } from '@/state/visitThunks';

interface WornOffSheetProps {
  /** The countdown to end, followed by its opposite side if both were treated alike. */
  sides: CountdownGroup;
  onClosed(): void;
}

/** Opens when it is mounted. Stores the end date, then offers the elapsed days as a duration. */
export function WornOffSheet({ sides, onClosed }: WornOffSheetProps): ReactElement {
  const [countdown] = sides;
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const { commit, isPending, errorMessage } = useCommit();
  const [isOpen, setIsOpen] = useState(true);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isBothSides, setIsBothSides] = useState(true);
  const [offeredDays, setOfferedDays] = useState<number | null>(null);
  const endedOn = chosenDate ?? today;
  const closeSheet = (): void => setIsOpen(false);

  async function reportEnd(): Promise<void> {
    if (!(await commit(endCountdowns(isBothSides ? sides : [countdown], endedOn)))) return;
    // A duration applies to both sides, so it would also end a side that the user left running.
    const observedDays = isBothSides ? getObservedDurationDays(countdown, endedOn) : null;
    if (observedDays === null) closeSheet();
    else setOfferedDays(observedDays);
  }

  async function acceptDuration(days: number): Promise<void> {
    const { zoneId, category } = countdown;
    const zoneIds = getAreaZoneIds(zoneId);
    if (await commit(updateDuration({ zoneIds, category, days }))) closeSheet();
  }

  const sheetProps = { isOpen, onClose: closeSheet, onClosed, isBusy: isPending, errorMessage };
  if (offeredDays !== null) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={`It lasted ${offeredDays} days`}
        message="Use that as this zone’s typical duration from now on?"
        confirmLabel={`Use ${offeredDays} days`}
        cancelLabel={`Keep ${countdown.durationDays} days`}
        onConfirm={() => acceptDuration(offeredDays)}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title="It has worn off"
      message="Also for filler that was dissolved. The countdown and its reminder stop. Your history and spend stay, and you can undo this."
      confirmLabel="Mark as worn off"
      onConfirm={reportEnd}
    >
      <DateField
        label="Worn off on"
        value={endedOn}
        valueText={formatDateOrToday(endedOn, locale, today)}
        minDate={getLastRecord(countdown.records).date}
        maxDate={today}
        onChange={setChosenDate}
      />
      {sides.length > 1 && (
        <RowGroup>
          <SwitchRow title="Both sides" isOn={isBothSides} onChange={setIsBothSides} />
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
