import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/constants/theme';

import { Text } from './Text';
import { getToneTint, type Tone } from './tone';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getToneTint(tone, useColors()) }]}>
      <Text variant="smallStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.input, paddingHorizontal: 10, paddingVertical: 4, maxWidth: '100%' },
});
