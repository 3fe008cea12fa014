import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { Hero } from './Hero';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { TitleAndMessage } from './TitleAndMessage';

interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A hero that introduces a screen with an icon and a sentence. */
export function ScreenIntro({ icon, title, message }: ScreenIntroProps): ReactElement {
  const styles = useStyles();
  return (
    <Hero>
      <Column gap="sm" align="center" style={styles.content}>
        <View style={styles.disc}>
          <Icon name={icon} size={32} />
        </View>
        <TitleAndMessage title={title} message={message} />
      </Column>
    </Hero>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.xl, paddingHorizontal: SPACING.sm },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
