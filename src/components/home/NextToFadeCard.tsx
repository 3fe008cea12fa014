import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { preventLineBreaks } from '@/components/ui/preventLineBreaks';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { CountdownRing } from '@/components/zone/CountdownRing';
import { SPACING } from '@/constants/layout';
import { formatProductNames } from '@/engine/doseText';
import { formatShortDate } from '@/engine/format';
import { formatZoneList } from '@/engine/zones';
import { listGroupRecords } from '@/engine/zoneStatus';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectToday, selectUpcomingGroups } from '@/state/selectors';

function CardText({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <Column style={styles.text}>
      <Text variant="overline" tone="accent">
        Next to fade
      </Text>
      <Text variant="section">{title}</Text>
      <Text variant="caption" tone="subtle">
        {caption}
      </Text>
    </Column>
  );
}

export function NextToFadeCard(): ReactElement {
  const [group] = useAppSelector(selectUpcomingGroups);
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);

  if (!group) {
    return (
      <Card style={styles.card}>
        <CardText
          title="All zones worn off or untreated"
          caption="Your next visit starts a new countdown."
        />
      </Card>
    );
  }

  const [countdown] = group;
  const dateText =
    countdown.wearOffDate === today
      ? 'Wears off today'
      : `wears off ${preventLineBreaks(formatShortDate(countdown.wearOffDate, locale, today))}`;
  return (
    <Card onPress={() => router.navigate(`/zone/${countdown.zoneId}`)} style={styles.card}>
      <Row fill wrap gap="md">
        <CountdownRing countdown={countdown} />
        <CardText
          title={formatZoneList(group.map(({ zoneId }) => zoneId))}
          caption={`${formatProductNames(listGroupRecords(group))} · ${dateText}`}
        />
      </Row>
      <Icon name="chevron-forward" size={18} tone="subtle" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  // Large text enlarges the ring, and the text then wraps below it.
  text: { flexGrow: 1, flexBasis: '60%' },
});
