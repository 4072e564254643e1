import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { LimitedFontScale } from '../primitives/fontScale';
import { Backdrop } from './Backdrop';

/** The node that every `Screen` shows above its top bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenLayout {
  footerHeight: number;
  /** The padding with which scrolling content clears the home indicator and the floating button. */
  contentBottomPadding: number;
}

const ScreenLayoutContext = createContext<ScreenLayout>({ footerHeight: 0, contentBottomPadding: 0 });

export function useScreenLayout(): ScreenLayout {
  return useContext(ScreenLayoutContext);
}

interface ScreenProps {
  topBar?: ReactNode;
  /** An `ActionFooter`. It stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  hasBottomWaves?: boolean;
  children: ReactNode;
}

export function Screen({ topBar, footer, floatingButton, hasBottomWaves, children }: ScreenProps): ReactNode {
  const { sizes, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  // A footer or a tab bar already covers the bottom inset.
  const bottomMargin = spacing.gutter + (footer || hasTabBar ? 0 : insets.bottom);
  const contentBottomPadding =
    bottomMargin + (floatingButton ? sizes.floatingButton + spacing.lg : spacing.sm);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const layout = useMemo(
    () => ({ footerHeight, contentBottomPadding }),
    [footerHeight, contentBottomPadding],
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Backdrop hasBottomWaves={hasBottomWaves} />
      <LimitedFontScale>
        {banner}
        {topBar}
      </LimitedFontScale>
      <View style={styles.body}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        {floatingButton && (
          <View style={[styles.floatingButton, { bottom: bottomMargin }]}>{floatingButton}</View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          <LimitedFontScale>{footer}</LimitedFontScale>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    floatingButton: { position: 'absolute', right: spacing.gutter },
  });
