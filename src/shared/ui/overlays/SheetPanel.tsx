import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { LimitedFontScale } from '../primitives/fontScale';
import { IconButton } from '../primitives/IconButton';
import { SheetBody } from './SheetBody';

const DRAG_START_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 80;

export interface SheetPanelProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose(): void;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  isVisible,
  onClose,
  footer,
  children,
  ...headerProps
}: SheetPanelProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { slideStyle, dragGesture } = useSlideAnimation(isVisible, onClose);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <LimitedFontScale>
            <SheetHeader {...headerProps} onClose={onClose} />
          </LimitedFontScale>
        </View>
      </GestureDetector>
      <SheetBody>{children}</SheetBody>
      {footer && (
        <View style={styles.footer}>
          <LimitedFontScale>{footer}</LimitedFontScale>
        </View>
      )}
    </Animated.View>
  );
}

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetPanelProps, 'title' | 'subtitle' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton variant="plain" tone="muted" icon="x" label={t('close')} onPress={onClose} />
    </View>
  );
}

function useSlideAnimation(isVisible: boolean, onClose: () => void) {
  const { motion } = useTheme();
  const hiddenOffset = useWindowDimensions().height / 2;
  const offset = useSharedValue(hiddenOffset);

  useEffect(() => {
    offset.set(
      withTiming(isVisible ? 0 : hiddenOffset, {
        duration: motion.durationMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [hiddenOffset, isVisible, motion.durationMs, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // The panel returns to rest even past the threshold, because `onClose` may keep the sheet open.
      offset.set(withTiming(0));
      if (translationY > DRAG_CLOSE_DISTANCE) {
        onClose();
      }
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { slideStyle, dragGesture };
}

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      zIndex: 1,
      flexShrink: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.card,
    },
    handle: {
      alignSelf: 'center',
      width: sizes.chip,
      height: spacing.xs,
      marginTop: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.inactive,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.gutter,
      paddingRight: spacing.xs,
      paddingVertical: spacing.sm,
    },
    titles: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  });
