import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { IconAction } from './IconButton';

interface DetailRowProps {
  label: string;
  value: string;
  isCode?: boolean;
  /** Makes the row pressable. */
  action?: IconAction;
}

/** A label and its value, for a `RowGroup`. */
export function DetailRow({ label, value, isCode, action }: DetailRowProps): ReactNode {
  const Container = action ? AppPressable : View;
  return (
    <Container
      accessible
      aria-label={action?.label}
      onPress={action?.onPress}
      style={[layout.row, styles.row]}
    >
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isCode ? 'code' : 'bodyBold'} align="end" style={layout.fill}>
        {value}
      </AppText>
      {action && <AppIcon name={action.icon} size={18} color="primary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.gap },
  label: { maxWidth: '45%' },
});
