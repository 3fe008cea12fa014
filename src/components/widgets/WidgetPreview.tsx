import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook, useColors } from '@/constants/theme';
import type { WidgetContent } from '@/types/widget';

const RING_SIZE = 62;

function WidgetRing({ content }: { content: WidgetContent }): ReactElement {
  const colors = useColors();
  const isCountdown = content.kind === 'countdown';
  return (
    <ProgressRing
      ratio={isCountdown ? content.remainingRatio : 0}
      size={RING_SIZE}
      color={isCountdown ? colors[content.state].graphic : colors.chartFill}
      trackColor={colors.surfaceMuted}
    >
      {isCountdown ? (
        <>
          <Text variant="section">{content.figure}</Text>
          <Text variant="small" tone="subtle">
            {content.unit}
          </Text>
        </>
      ) : (
        <Mark size={36} />
      )}
    </ProgressRing>
  );
}

interface WidgetPreviewProps {
  content: WidgetContent;
  /** Only the iOS widget lists later countdowns. */
  hasLaterRows: boolean;
}

/** The wide home-screen widget, on a panel that stands for the wallpaper. */
export function WidgetPreview({ content, hasLaterRows }: WidgetPreviewProps): ReactElement {
  const styles = useStyles();
  const laterRows = hasLaterRows && content.kind === 'countdown' ? content.laterRows : [];
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview. ${content.summary}. ${content.caption}`}
      style={styles.wallpaper}
    >
      <Card style={styles.widget}>
        <Row gap="md">
          <WidgetRing content={content} />
          <Column fill>
            <Text variant="overline" tone="accent">
              Next to fade
            </Text>
            <Text variant="section" numberOfLines={2}>
              {content.title}
            </Text>
            <Text variant="caption" tone="subtle">
              {content.caption}
            </Text>
          </Column>
        </Row>
        {laterRows.length > 0 && <Divider />}
        {laterRows.map(({ label, value }) => (
          <Row key={value} gap="md">
            <Column fill>
              <Text variant="caption" numberOfLines={1}>
                {label}
              </Text>
            </Column>
            <Text variant="caption" tone="subtle">
              {value}
            </Text>
          </Row>
        ))}
      </Card>
      <Row justify="space-between">
        {[0, 1, 2, 3].map((index) => (
          <View key={index} style={[styles.appTile, index === 0 && styles.ownTile]}>
            {index === 0 && <Mark size={38} />}
          </View>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  wallpaper: {
    gap: SPACING.lg,
    padding: SPACING.card,
    borderRadius: RADII.hero,
    backgroundColor: colors.surfaceSunken,
  },
  widget: { gap: SPACING.sm, padding: SPACING.lg },
  appTile: {
    width: '18%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.divider,
  },
  ownTile: { backgroundColor: colors.surface },
}));
