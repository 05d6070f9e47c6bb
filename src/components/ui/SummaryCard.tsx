import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatNumber, formatProgress } from '../../i18n/numbers';
import { layout } from '../../theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { GradientCard } from './GradientCard';
import { ProgressBar } from './ProgressBar';
import { StatusIndicator } from './StatusIndicator';

interface SummaryFigures {
  figure: string;
  /** Shown after the figure as its denominator. */
  total?: string;
  /** Shown at the end of the figure's row. */
  trailingFigure?: string;
  /** From 0 to 1. */
  progress: number;
}

interface SummaryCardProps extends SummaryFigures {
  title: string;
  badge?: { icon: IconName; label: string };
}

/** Returns the figures that show `count` out of `totalCount`. */
export function toProgressFigures(count: number, totalCount: number): SummaryFigures {
  return {
    figure: formatNumber(count),
    total: formatNumber(totalCount),
    trailingFigure: formatProgress(count, totalCount),
    progress: count / totalCount,
  };
}

export function SummaryCard({
  title,
  badge,
  figure,
  total,
  trailingFigure,
  progress,
}: SummaryCardProps): ReactNode {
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
          {figure}
          {total && <Text style={styles.total}>{` / ${total}`}</Text>}
        </AppText>
        <AppText variant="code" color="onGradient">
          {trailingFigure}
        </AppText>
      </View>
      <ProgressBar progress={progress} isOnGradient />
    </GradientCard>
  );
}

const styles = StyleSheet.create({ total: { fontSize: 16 } });
