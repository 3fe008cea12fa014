import { createRef, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { VisitDraft } from '@/engine/draft/draft';

interface ErrorScroller {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  recordZonesLayout(event: LayoutChangeEvent): void;
  recordDetailsLayout(event: LayoutChangeEvent): void;
  recordRowOffset(rowIndex: number, offset: number): void;
  scrollToError(errors: FieldErrors<VisitDraft>): void;
}

/** Records where the steps and rows are, to scroll to the first one that has an error. */
export function createErrorScroller(): ErrorScroller {
  const scrollRef = createRef<KeyboardAwareScrollViewRef>();
  const offsets = { zones: 0, details: 0, rows: new Map<number, number>() };

  function getErrorOffset(errors: FieldErrors<VisitDraft>): number {
    const { zones, details, rows } = offsets;
    if (errors.date || errors.notes) return 0;
    const rowIndex = Array.isArray(errors.rows) ? errors.rows.findIndex(Boolean) : -1;
    if (errors.rows && rowIndex === -1) return zones;
    if (errors.totalText || errors.rateTexts) return details;
    // A row's offset omits the step's heading, which leaves that much space above the row.
    return details + (rows.get(rowIndex) ?? 0);
  }

  return {
    scrollRef,
    recordZonesLayout(event) {
      offsets.zones = event.nativeEvent.layout.y;
    },
    recordDetailsLayout(event) {
      offsets.details = event.nativeEvent.layout.y;
    },
    recordRowOffset(rowIndex, offset) {
      offsets.rows.set(rowIndex, offset);
    },
    scrollToError: (errors) => scrollRef.current?.scrollTo({ y: getErrorOffset(errors) }),
  };
}
