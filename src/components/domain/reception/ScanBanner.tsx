import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { joinLines } from '../../../i18n/useFormatters';
import type { ScanOutcome } from '../../../services/reception/scanSession';
import { TONES } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { AppButton } from '../../ui/AppButton';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { useScanPresentation } from './useScanPresentation';

/** The latest scan, large enough to read at arm's length. `children` are the buttons of a decision. */
export function ScanBanner({
  outcome,
  children,
}: PropsWithChildren<{ outcome: ScanOutcome }>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, title, detail, pilgrim, undoReceive } = useScanPresentation(outcome);
  const { foreground, background } = TONES[status.tone];
  const wheelchairText = pilgrim?.needsWheelchair ? t('pilgrims.field.needsWheelchair') : undefined;
  const announcement = joinLines(status.label, title, wheelchairText);

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement, outcome],
  );

  return (
    <View style={[layout.column, styles.banner, { backgroundColor: colors[background] }]}>
      <View style={layout.row}>
        <AppIcon name={status.icon} size={44} color={foreground} />
        <View style={layout.fill}>
          <AppText role="heading" variant="title" color={foreground}>
            {status.label}
          </AppText>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
        {undoReceive && (
          <AppButton
            variant="secondary"
            isCompact
            label={t('reception.undo')}
            onPress={undoReceive}
          />
        )}
      </View>
      {wheelchairText && (
        <View style={[layout.row, styles.wheelchair, { backgroundColor: colors.warning }]}>
          <AppIcon name="accessibility" size={24} color="surface" />
          <AppText variant="heading" color="surface" style={layout.fill}>
            {wheelchairText}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.medium, borderRadius: radii.card },
  wheelchair: { padding: spacing.gap, borderRadius: radii.icon },
});
