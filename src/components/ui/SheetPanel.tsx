import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/layout';
import { SHEET_DURATION_MS } from '@/constants/motion';
import { createStyleHook } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stacks';
import { Text } from './Text';

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  /** Called when the user asks to close the sheet. */
  onClose(): void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Takes the full height, so that the sheet does not resize while a list is filtered. */
  isTall?: boolean;
}

export function SheetPanel({
  title,
  onClose,
  children,
  footer,
  isTall = false,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: SHEET_DURATION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: SHEET_DURATION_MS }));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <GestureHandlerRootView style={styles.root}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isTall && styles.tall,
            { paddingBottom: insets.bottom + SPACING.md },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row gap="sm" justify="space-between">
                <Text role="heading" variant="section">
                  {title}
                </Text>
                <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="xs" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.barBackground,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tall: { flexGrow: 1 },
  header: { paddingLeft: SPACING.gutter, paddingRight: SPACING.sm, paddingTop: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
}));
