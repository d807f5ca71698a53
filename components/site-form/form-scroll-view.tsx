import { useRef, type ReactNode, type Ref } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import type { SiteFormValues } from '@/lib/site-form';

/** The fields that can be invalid, in screen order. */
const VALIDATED_FIELDS = ['name', 'areaTag', 'slopeHeadingText', 'windFromText', 'notes'] as const;
type ValidatedField = (typeof VALIDATED_FIELDS)[number];

/** Room above the keyboard for the score bar and one row of suggestions or an error message. */
const KEYBOARD_CLEARANCE = 160;

export function useFormScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const anchors = useRef<Partial<Record<ValidatedField, View | null>>>({});

  const createAnchorRef = (field: ValidatedField) => (view: View | null) => {
    anchors.current[field] = view;
  };

  /** Scrolls to the first invalid field and announces its message. */
  const revealFirstError = (errors: FieldErrors<SiteFormValues>) => {
    const field = VALIDATED_FIELDS.find((name) => errors[name]);
    if (!field || !contentRef.current) return;
    AccessibilityInfo.announceForAccessibility(errors[field]?.message ?? '');
    anchors.current[field]?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.xs) }),
    );
  };

  return { scrollRef, contentRef, createAnchorRef, revealFirstError };
}

type Props = {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  contentRef: Ref<View>;
  children: ReactNode;
};

/** Keeps the focused field above the keyboard. */
export function FormScrollView({ scrollRef, contentRef, children }: Props) {
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
