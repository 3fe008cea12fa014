import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stacks';
import { countDaysBetween, toCalendarDate } from '@/engine/calendarDate';

import { MenuGroup } from './MenuGroup';
import { useMutationRender } from './useMutationRender';
import type { DevClock } from '../devClock';
import type { SampleReceiptReader } from '../sampleReceiptReader';

const DAY_OFFSET_OPTIONS = [0, 1, 30, 90, 365].map((dayOffset) => ({
  value: String(dayOffset),
  label: dayOffset === 0 ? 'Real' : `+${dayOffset}`,
}));

interface DevicePanelProps {
  clock: DevClock;
  receiptReader: SampleReceiptReader;
  onRelaunch(): void;
}

export function DevicePanel({ clock, receiptReader, onRelaunch }: DevicePanelProps): ReactElement {
  const applyMutation = useMutationRender();
  const today = toCalendarDate(clock.getNow());

  function changeDayOffset(dayOffset: string): void {
    clock.setDayOffset(Number(dayOffset));
    onRelaunch();
  }

  return (
    <Column gap="gutter">
      <MenuGroup title={`Date: ${today}`} note="Moves the clock by whole days and relaunches.">
        <SegmentedControl
          label="Days from the real date"
          options={DAY_OFFSET_OPTIONS}
          value={String(countDaysBetween(toCalendarDate(new Date()), today))}
          onChange={changeDayOffset}
        />
      </MenuGroup>
      <MenuGroup title="Receipt scan" note="Every image reads as the same sample receipt.">
        <RowGroup>
          <SwitchRow
            title="Receipts are readable"
            isOn={receiptReader.isReadable}
            onChange={(isReadable) =>
              applyMutation(() => Object.assign(receiptReader, { isReadable }))
            }
          />
        </RowGroup>
      </MenuGroup>
    </Column>
  );
}
