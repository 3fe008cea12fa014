import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/services/ServicesContext';

interface HibernationCardProps {
  onDismiss?(): void;
  errorMessage?: string | null;
}

export function HibernationCard({ onDismiss, errorMessage }: HibernationCardProps): ReactElement {
  const { system } = useServices();
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile name="moon-outline" />
        <Column fill>
          <Text variant="bodyStrong">Keep distant reminders working</Text>
          <Text variant="caption" tone="subtle">
            Android pauses apps that go unused for a few months, which silences their reminders. In
            Evenfall’s app info, turn off “Pause app activity if unused” or “Manage app if unused”.
          </Text>
          <FieldError message={errorMessage} />
          <Row wrap style={styles.actions}>
            <TextButton label="Open app info" onPress={() => system.openSettings()} />
            {onDismiss && <TextButton label="Got it" tone="subtle" onPress={onDismiss} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  actions: { columnGap: SPACING.xl },
});
