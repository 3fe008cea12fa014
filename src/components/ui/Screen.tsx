import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

interface ScreenFrameProps {
  /** A `StackHeader` or `TabHeader`. It stays fixed above the content. */
  header?: ReactNode;
  /** Gives the status bar and the header the colour of the `Hero` below them. */
  hasHero?: boolean;
  children: ReactNode;
}

/** The background, status bar inset and header. Use it directly around a virtualized list. */
export function ScreenFrame({ header, hasHero, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <View style={[hasHero && styles.heroHeader, { paddingTop: insets.top }]}>{header}</View>
      {children}
    </View>
  );
}

/** The padding of scrolling content. Pass `hasBottomBar` when a tab bar or footer is below it. */
export function useContentStyle(hasBottomBar: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl + (hasBottomBar ? 0 : insets.bottom),
  };
}

interface ScreenProps extends ScreenFrameProps {
  isTab?: boolean;
  /** Stays fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the focused text field above the keyboard. */
  hasTextFields?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling screen that keeps clear of the safe areas. */
export function Screen({
  isTab = false,
  footer,
  hasTextFields = false,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle(isTab || Boolean(footer));
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame {...frameProps}>
      {hasTextFields ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={contentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  heroHeader: { backgroundColor: colors.surfaceMuted },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.barBackground,
  },
}));
