import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/constants/theme';

import { getToneColor, getToneTint, type Tone } from './tone';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 20, tone = 'accent' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={getToneColor(tone, useColors())} />;
}

export function IconTile({ name, tone = 'accent' }: Omit<IconProps, 'size'>): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getToneTint(tone, useColors()) }]}>
      <Icon name={name} size={18} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
