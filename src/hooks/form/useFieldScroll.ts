import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { spacing } from '@/theme';

export interface FieldScroll {
  /** For `Screen`. */
  scrollRef: RefObject<ScrollView | null>;
  /** The `onLayout` of a direct child of `Screen` that holds the fields `names`. */
  trackFields(...names: string[]): (event: LayoutChangeEvent) => void;
  /** Scrolls to the topmost field that is a key of `errors`. */
  scrollToFirstError(errors: object): void;
}

export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByName = useRef(new Map<string, number>());
  return {
    scrollRef,
    trackFields:
      (...names) =>
      ({ nativeEvent }) =>
        names.forEach((name) => offsetsByName.current.set(name, nativeEvent.layout.y)),
    scrollToFirstError: (errors) => {
      const offsets = Object.keys(errors).flatMap((name) => offsetsByName.current.get(name) ?? []);
      if (offsets.length > 0) {
        scrollRef.current?.scrollTo({ y: Math.max(Math.min(...offsets) - spacing.sm, 0) });
      }
    },
  };
}
