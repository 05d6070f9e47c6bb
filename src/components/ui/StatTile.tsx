import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

const MIN_TILE_WIDTH = 100;

interface StatTileProps {
  icon: IconName;
  label: string;
  value: number;
  onPress?: () => void;
}

/** Place tiles in `layout.wrappingRow`: three per row, fewer on a narrow phone or with large text. */
export function StatTile({ icon, label, value, onPress }: StatTileProps): ReactNode {
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  return (
    <SurfaceCard onPress={onPress} style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}>
      <View accessible aria-label={`${label}: ${formatNumber(value)}`}>
        <View style={layout.tightRow}>
          <AppIcon name={icon} size={14} color="primary" />
          <AppText variant="small" color="textMuted" style={layout.shrink}>
            {label}
          </AppText>
        </View>
        <View style={layout.spreadRow}>
          <AppText variant="figure">{formatNumber(value)}</AppText>
          {onPress && <AppIcon name="chevron-forward" size={16} color="textMuted" />}
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', padding: spacing.gap, borderRadius: radii.tile },
});
