import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatProgress } from '../../i18n/numbers';
import { useFormatters } from '../../i18n/useFormatters';
import { layout } from '../../theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { GradientCard } from './GradientCard';
import { ProgressBar } from './ProgressBar';
import { StatusIndicator } from './StatusIndicator';

interface SummaryCardProps {
  title: string;
  badge?: { icon: IconName; label: string };
  count: number;
  totalCount: number;
  /** Replaces the figures `count / totalCount` and their percentage. */
  headline?: string;
}

export function SummaryCard({
  title,
  badge,
  count,
  totalCount,
  headline,
}: SummaryCardProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <GradientCard>
      <View style={layout.spreadRow}>
        <AppText variant="bodyBold" color="onGradient">
          {title}
        </AppText>
        {badge && <StatusIndicator {...badge} tone="onGradient" />}
      </View>
      <View style={layout.spreadRow}>
        <AppText
          variant="headlineFigure"
          color="onGradient"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {headline ?? formatNumber(count)}
          {!headline && <Text style={styles.total}>{` / ${formatNumber(totalCount)}`}</Text>}
        </AppText>
        {!headline && (
          <AppText variant="code" color="onGradient">
            {formatProgress(count, totalCount)}
          </AppText>
        )}
      </View>
      <ProgressBar progress={count / totalCount} isOnGradient />
    </GradientCard>
  );
}

const styles = StyleSheet.create({ total: { fontSize: 16 } });
