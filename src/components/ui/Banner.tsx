import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { getToneTint } from './tone';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon?: IconName;
  title?: string;
  message: string;
  tone?: 'accent' | 'fresh' | 'fading' | 'danger';
  /** Read aloud on appearing. A `danger` banner always is. */
  isAnnounced?: boolean;
  action?: { label: string; onPress(): void };
}

export function Banner({
  icon = 'information-circle-outline',
  title,
  message,
  tone = 'accent',
  isAnnounced = tone === 'danger',
  action,
}: BannerProps): ReactElement {
  const backgroundColor = getToneTint(tone, useColors());
  useAnnouncement(isAnnounced ? message : null);
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.banner, action && styles.withAction, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Column fill align="flex-start">
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" variant="caption">
          {message}
        </Text>
        {action && <TextButton tone={tone} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  withAction: { paddingBottom: 2 },
});
