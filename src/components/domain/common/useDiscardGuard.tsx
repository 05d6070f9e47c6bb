import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentStaff } from '../../../hooks/useSession';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface DiscardGuard {
  /** The question; render it anywhere on the screen. */
  discardDialog: ReactNode;
  /** Runs `discard`, which drops the edits without navigating, after the same question. */
  confirmDiscard: (discard: () => void) => void;
  /** Call after a save, before navigating away. */
  releaseGuard: () => void;
}

/** Asks before the user leaves a screen that `hasEdits`. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const { t } = useTranslation();
  const isSignedIn = useCurrentStaff() !== null;
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedAction, setBlockedAction] = useState<{ repeat: () => void } | null>(null);
  const allowRemoval = usePreventRemove(hasEdits && isSignedIn && !isLeaving, setBlockedAction);

  function discardEdits(): void {
    setIsLeaving(true);
    blockedAction?.repeat();
  }

  return {
    discardDialog: blockedAction && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onConfirm={discardEdits}
        onClose={() => setBlockedAction(null)}
      />
    ),
    confirmDiscard: (discard) => (hasEdits ? setBlockedAction({ repeat: discard }) : discard()),
    releaseGuard() {
      setIsLeaving(true);
      allowRemoval();
    },
  };
}
