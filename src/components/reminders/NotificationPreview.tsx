import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mark } from '@/components/ui/Mark';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import { addCalendarDays } from '@/engine/calendarDate';
import { getNotificationText } from '@/engine/reminders';
import { useAppSelector } from '@/state/hooks';
import { selectReminderGroups } from '@/state/reminderSelectors';
import { selectLocale, selectSettings, selectToday } from '@/state/selectors';

/** Shows the text of the next notification, or an example when none is scheduled. */
export function NotificationPreview(): ReactElement {
  const styles = useStyles();
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const { showZonesInReminders, reminderLeadDays } = useAppSelector(selectSettings);
  const nextGroup = useAppSelector(selectReminderGroups).find(
    ([{ state }]) => state === 'scheduled',
  );
  const wearOffDate = addCalendarDays(today, reminderLeadDays);
  const { title, body } = getNotificationText(
    nextGroup ?? [{ zoneId: 'forehead', fireDate: today, wearOffDate }],
    { showZones: showZonesInReminders, locale },
  );

  return (
    <Column gap="sm" style={styles.backdrop}>
      <Text variant="overline" tone="accent">
        {nextGroup ? 'Your next reminder' : 'Example'}
      </Text>
      <Row gap="md" style={styles.notification}>
        <View style={styles.appIcon}>
          <Mark size={30} />
        </View>
        <Column fill>
          <Text variant="captionStrong">{title}</Text>
          <Text variant="caption" tone="subtle">
            {body}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
  notification: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  appIcon: { padding: SPACING.xs, borderRadius: RADII.tile, backgroundColor: colors.background },
}));
