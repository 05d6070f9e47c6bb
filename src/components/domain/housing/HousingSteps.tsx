import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { radii, sizes, spacing } from '../../../theme/tokens';
import type { IconName } from '../../ui/AppIcon';
import { AppPressable } from '../../ui/AppPressable';
import { StatusIndicator } from '../../ui/StatusIndicator';
import type { HotelSelection } from './useHotelSelection';

interface StepProps {
  icon: IconName;
  name: string;
  /** The choice made at this step, if any. */
  value?: string | null;
  isCurrent: boolean;
  onPress?: () => void;
}

function Step({ icon, name, value, isCurrent, onPress }: StepProps): ReactNode {
  const { t } = useTranslation();
  if (!value)
    return <StatusIndicator icon={icon} tone={isCurrent ? 'primary' : 'neutral'} label={name} />;
  return (
    <AppPressable
      aria-label={t('housing.changeStep', { step: name, value })}
      onPress={onPress}
      style={styles.completedStep}
    >
      <StatusIndicator icon="checkmark" tone="success" label={value} />
    </AppPressable>
  );
}

/** City → hotel → room. Pressing a completed step returns to it. */
export function HousingSteps({ selection }: { selection: HotelSelection }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { city, hotel, selectCity } = selection;
  return (
    <View style={[layout.tightRow, styles.steps]}>
      <Step
        icon="location"
        name={t('housing.city')}
        value={city && t(`housing.cityName.${city}`)}
        isCurrent
        onPress={() => selectCity(null)}
      />
      <View
        style={[styles.connector, { backgroundColor: city ? colors.primary : colors.border }]}
      />
      <Step
        icon="business"
        name={t('housing.hotel')}
        value={hotel?.name}
        isCurrent={city !== null}
        onPress={() => selectCity(city)}
      />
      <View
        style={[styles.connector, { backgroundColor: hotel ? colors.primary : colors.border }]}
      />
      <Step icon="bed" name={t('housing.room')} isCurrent={hotel !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { minHeight: sizes.touchTarget, marginBottom: -spacing.small },
  completedStep: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  connector: { flex: 1, minWidth: spacing.small, height: 4, borderRadius: radii.pill },
});
