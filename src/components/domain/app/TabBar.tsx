import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { AppIcon, type IconName } from '../../ui/AppIcon';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { CountBadge } from '../../ui/CountBadge';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
}

/** Grows with its labels, which the stock tab bar's fixed height clips in Arabic script. */
export function TabBar({
  tabs,
  state,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const { colors } = useTheme();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {tabs.map(({ routeName, label, icon, selectedIcon, badgeCount = 0 }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <AppPressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => router.navigate(routeName === 'index' ? '/' : `/${routeName}`)}
            style={styles.tab}
          >
            <AppIcon name={isSelected ? selectedIcon : icon} size={24} color={color} />
            <AppText
              variant={isSelected ? 'smallBold' : 'small'}
              color={color}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.tight, borderTopWidth: 1 },
  tab: { flexGrow: 1, minWidth: '18%', alignItems: 'center', gap: 2, paddingVertical: 8 },
  badge: { position: 'absolute', top: 2, start: '55%' },
});
