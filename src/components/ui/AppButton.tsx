import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', foreground: 'primary' },
  danger: { background: 'dangerSurface', border: 'dangerSurface', foreground: 'danger' },
} as const;

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
}

interface AppButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows the spinner for work that something other than a press started. */
  isBusy?: boolean;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
}: AppButtonProps): ReactNode {
  const { colors } = useTheme();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isPendingRef = useRef(false);
  const { background, border, foreground } = VARIANTS[variant];
  const showsSpinner = isPending || isBusy;

  function handlePress(): void {
    if (isPendingRef.current || isBusy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return (
    <AppPressable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {showsSpinner ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <AppIcon name={icon} color={foreground} />
      )}
      <AppText
        variant={isCompact ? 'bodyBold' : 'button'}
        color={foreground}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
});
