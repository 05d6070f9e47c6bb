import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { TASK_KINDS } from '../../../../server/src/rules/enums';
import type { TaskKind, TaskSummary } from '../../../api/generated/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme/theme';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme/tokens';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { ChartFrame, useChartTheme } from './ChartFrame';

const CHART_HEIGHT = 180;

interface KindChartProps {
  summary: TaskSummary;
  onSelect: (kind: TaskKind) => void;
}

export function KindChart({ summary, onSelect }: KindChartProps): ReactNode {
  const { formatNumber } = useFormatters();
  const { t } = useTranslation();
  const { direction } = useTheme();
  const chartTheme = useChartTheme();
  const [width, setWidth] = useState(0);
  const bars = TASK_KINDS.map((kind) => ({
    kind,
    label: t(`tasks.kind.${kind}`),
    count: summary.countByKind[kind],
  }));
  return (
    <SurfaceCard style={styles.card}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={StyleSheet.absoluteFill}>
          <ChartFrame>
            {width > 0 && (
              <BarChart
                data={direction === 'rtl' ? [...bars].reverse() : bars}
                xKey="kind"
                yKey="count"
                width={width}
                height={CHART_HEIGHT}
                yDomain={[0, Math.max(...bars.map((bar) => bar.count))]}
                barRadius={10}
                barWidthRatio={0.6}
                // Hidden axis labels still take width, which would shift the bars off their columns.
                formatYLabel={() => ''}
                showHorizontalGridLines={false}
                showXAxisLabels={false}
                showYAxisLabels={false}
                theme={chartTheme}
              />
            )}
          </ChartFrame>
        </View>
        {/* SVG text cannot wrap, so each label is the foot of a pressable column over its bar. */}
        <View style={styles.columns}>
          {bars.map(({ kind, label, count }) => (
            <AppPressable
              key={kind}
              aria-label={`${label}: ${count}`}
              onPress={() => onSelect(kind)}
              style={styles.column}
            >
              <AppText variant="code" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatNumber(count)}
              </AppText>
              <AppText
                variant="small"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </AppPressable>
          ))}
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.gap, paddingHorizontal: spacing.tight },
  columns: { flexDirection: 'row', paddingHorizontal: spacing.medium },
  column: { flex: 1, paddingTop: CHART_HEIGHT - spacing.section },
});
