import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes once a returned promise has resolved. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** A sheet rather than a centred box, so that both answers are within reach of one thumb. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  async function handleConfirm(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      <AppButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <AppButton variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.small } });
