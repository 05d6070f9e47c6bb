import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import type { TaskStatus, TaskSummary } from '../../../api/generated/api';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ColorName } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { ChartFrame, useChartTheme } from './ChartFrame';

const CHART_SIZE = 156;
const SLICES: { status: TaskStatus; colorName: ColorName }[] = [
  { status: 'done', colorName: 'success' },
  { status: 'inProgress', colorName: 'primary' },
  { status: 'pending', colorName: 'inputBorder' },
  { status: 'delayed', colorName: 'danger' },
  { status: 'suspended', colorName: 'warning' },
];

interface StatusChartProps {
  summary: TaskSummary;
  onSelect: (status: TaskStatus) => void;
}

export function StatusChart({ summary, onSelect }: StatusChartProps): ReactNode {
  const { formatNumber } = useFormatters();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const slices = SLICES.map(({ status, colorName }) => ({
    status,
    label: t(`tasks.status.${status}`),
    count: summary.countByStatus[status],
    color: colors[colorName],
  }));
  return (
    <SurfaceCard style={styles.card}>
      <ChartFrame>
        <DonutChart
          data={slices}
          valueKey="count"
          labelKey="label"
          colorKey="color"
          width={CHART_SIZE}
          height={CHART_SIZE}
          innerRadiusRatio={0.66}
          legend={false}
          sliceSeparator={{ visible: true, color: colors.surface, width: 3 }}
          centerLabel={
            <AppText variant="figure" maxFontSizeMultiplier={1}>
              {formatNumber(summary.totalCount)}
            </AppText>
          }
          theme={chartTheme}
        />
      </ChartFrame>
      <View style={styles.legend}>
        {slices.map(({ status, label, count, color }) => (
          <AppPressable
            key={status}
            aria-label={`${label}: ${count}`}
            onPress={() => onSelect(status)}
            style={[layout.row, styles.legendItem]}
          >
            <View style={[styles.marker, { backgroundColor: color }]} />
            <AppText style={layout.fill}>{label}</AppText>
            <AppText variant="code">{formatNumber(count)}</AppText>
          </AppPressable>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.small,
  },
  legend: { flexGrow: 1, flexBasis: 140 },
  legendItem: { minHeight: sizes.touchTarget },
  marker: { width: 10, height: 10, borderRadius: radii.pill },
});
