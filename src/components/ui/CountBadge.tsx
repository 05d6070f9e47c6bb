import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }]}>
      <AppText
        variant="smallBold"
        color="surface"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.pill,
  },
});
