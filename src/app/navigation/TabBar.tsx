import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '../../shared/navigation';
import { useThemedStyles, type Theme } from '../../shared/theme';
import { AppText, Icon, Touchable, type IconName } from '../../shared/ui';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'check-circle',
  Funnel: 'filter',
  Committees: 'users',
  Settings: 'settings',
};
// Four labels share the width of the screen.
const MAX_LABEL_FONT_SCALE = 1.15;
const DOT_DIAMETER = 5;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('app');
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const tone = isSelected ? 'brand' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
            <AppText
              variant="badge"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t(`tabs.${name}`)}
            </AppText>
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, spacing, tones }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.card,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
    tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm, paddingBottom: spacing.xs },
    dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: DOT_DIAMETER / 2 },
    selectedDot: { backgroundColor: tones.brand.color },
  });
