import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const HEADER_CLEARANCE = 66;
const TOAST_APPEARANCE = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  danger: { icon: 'alert-circle', durationMs: 6000 },
} as const;

type ToastTone = keyof typeof TOAST_APPEARANCE;
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export function useShowToast(): ShowToast {
  return use(ToastContext);
}

/** Toasts show below the header and ignore touches, so that they hide neither Back nor the footer. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_APPEARANCE[toast.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          role="status"
          style={[
            layout.row,
            styles.toast,
            { top: insets.top + HEADER_CLEARANCE, backgroundColor: colors[toast.tone] },
          ]}
        >
          <AppIcon name={TOAST_APPEARANCE[toast.tone].icon} size={22} color="surface" />
          <AppText variant="bodyBold" color="surface" style={layout.fill}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    pointerEvents: 'none',
    left: spacing.medium,
    right: spacing.medium,
    minHeight: sizes.field,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.field,
  },
});
