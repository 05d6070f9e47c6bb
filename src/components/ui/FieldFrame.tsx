import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface FieldLabels {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldLabels>): ReactNode {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {!!error && (
        <View role="alert" aria-live="polite" style={layout.tightRow}>
          <AppIcon name="alert-circle" size={16} color="danger" />
          <AppText variant="caption" color="danger" style={layout.fill}>
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  icon?: IconName;
  hasError: boolean;
  isFocused?: boolean;
}

/** The bordered box that text and select fields share. */
export function FieldBox({ icon, hasError, isFocused, children }: FieldBoxProps): ReactNode {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  return (
    <View
      style={[
        layout.row,
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : validBorderColor,
        },
      ]}
    >
      {icon && <AppIcon name={icon} color={isFocused ? 'primary' : 'textMuted'} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.small },
  box: {
    minHeight: sizes.field,
    paddingStart: 14,
    paddingEnd: spacing.tight,
    borderRadius: radii.field,
    borderWidth: 1,
  },
});
