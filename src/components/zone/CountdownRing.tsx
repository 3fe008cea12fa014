import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/constants/theme';
import type { Countdown } from '@/engine/zoneStatus';

interface CountdownRingProps {
  countdown: Countdown;
  /** The large ring, for use on the hero. */
  isLarge?: boolean;
}

export function CountdownRing({ countdown, isLarge = false }: CountdownRingProps): ReactElement {
  const colors = useColors();
  const { daysLeft, durationDays, state } = countdown;
  const unit = daysLeft === 1 ? 'day' : 'days';
  return (
    <ProgressRing
      ratio={daysLeft / durationDays}
      size={isLarge ? 124 : 68}
      color={colors[state].graphic}
      trackColor={isLarge ? colors.divider : colors.surfaceMuted}
    >
      <Text variant={isLarge ? 'figure' : 'subtitle'}>{daysLeft}</Text>
      <Text variant="small" tone="subtle">
        {isLarge ? `${unit} left` : unit}
      </Text>
    </ProgressRing>
  );
}
