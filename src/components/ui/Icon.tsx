import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_ASSETS } from '@/constants/fonts';
import { RADII } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';

import { getToneColor, getToneTint, type Tone } from './tone';
import iconGlyphs from '../../../assets/fonts/iconGlyphs.json';

/** To use an Ionicon that is not listed yet, write its name and run `npm run fonts`. */
export type IconName = keyof typeof iconGlyphs;

const Ionicons = createIconSet(iconGlyphs, FONT_FAMILIES.icons, FONT_ASSETS.ionicons);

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
