import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { DayCountField } from '@/components/settings/DayCountField';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { formatDayRangeError, LEAD_RANGE, parseDayCount } from '@/engine/dayCountInput';
import { formatLeadDays } from '@/engine/reminders';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectSettings } from '@/state/selectors';
import { updateSettings } from '@/state/settingsThunks';

export function LeadDaysCard(): ReactElement {
  const { commit, errorMessage } = useCommit();
  const locale = useAppSelector(selectLocale);
  const { reminderLeadDays } = useAppSelector(selectSettings);
  const [text, setText] = useState(String(reminderLeadDays));
  const leadDays = parseDayCount(text, LEAD_RANGE, locale);
  const [isEditing, setIsEditing] = useState(false);
  const isInvalid = leadDays === null && !(isEditing && text === '');

  function changeText(nextText: string): void {
    setIsEditing(true);
    setText(nextText);
  }

  function saveText(finalText: string): void {
    setIsEditing(false);
    const days = parseDayCount(finalText, LEAD_RANGE, locale);
    if (days !== null && days !== reminderLeadDays) {
      commit(updateSettings({ reminderLeadDays: days }));
    }
  }

  // Going back with the keyboard open removes the field without a blur event.
  const saveOnUnmount = useEffectEvent(() => isEditing && saveText(text));
  useEffect(
    () => () => {
      saveOnUnmount();
    },
    [],
  );

  return (
    <Card>
      <Column gap="md">
        <Column>
          <Text variant="subtitle">{formatLeadDays(leadDays ?? reminderLeadDays)}</Text>
          <Text variant="caption" tone="subtle">
            a zone wears off, around 10 in the morning
          </Text>
        </Column>
        <DayCountField
          isOnCard
          accessibilityLabel="Days before wear-off"
          range={LEAD_RANGE}
          text={text}
          onChangeText={changeText}
          onEndEditing={saveText}
          error={isInvalid ? formatDayRangeError(LEAD_RANGE, locale) : errorMessage}
        />
      </Column>
    </Card>
  );
}
