import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

const MAX_LABEL_SCALE = 1.3;

interface Tab {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  { name: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'history', label: 'History', icon: 'time-outline', selectedIcon: 'time' },
  { name: 'insights', label: 'Insights', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

interface TabButtonProps extends Tab {
  isSelected: boolean;
  onSelect(name: string): void;
}

/** The navigator renders its tab bar several times for each navigation. */
const TabButton = memo(function TabButton(props: TabButtonProps): ReactElement {
  const { name, label, icon, selectedIcon, isSelected, onSelect } = props;
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'subtle';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? selectedIcon : icon} size={21} tone={tone} />
      </View>
      <Text
        variant="smallStrong"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          isSelected={tab.name === selectedName}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.barBackground,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 52,
    height: 30,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.divider },
}));
