import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';
import { SurfaceCard } from './SurfaceCard';

const ROW_COUNT = 4;

export function SkeletonList(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceMuted };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.column}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <SurfaceCard key={rowIndex} style={layout.row}>
          <View style={[styles.tile, fill]} />
          <View style={[layout.fill, layout.column]}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.icon },
  line: { width: '75%', height: 12, borderRadius: radii.pill },
  shortLine: { width: '45%' },
});
