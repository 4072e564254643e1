import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { FocusGroup } from '../forms/FocusGroup';
import { DividedRows } from '../lists/ListGroup';

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shortens the sheet, which can leave the focused field outside the viewport.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) });
        });
      }
    });
    return () => subscription.remove();
  }, [spacing.xxl]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusGroup>{children}</FocusGroup>
      </View>
    </ScrollView>
  );
}

/** Divided rows that span the full width of a `BottomSheet`. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.rows}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
    },
    rows: { marginHorizontal: -spacing.gutter },
  });
