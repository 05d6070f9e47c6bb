import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentStaff } from '../../../hooks/useSession';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface DiscardGuard {
  /** The question; render it anywhere on the screen. */
  discardDialog: ReactNode;
  /** Call after a save, before navigating away. */
  releaseGuard: () => void;
}

/** Asks before the user leaves a screen that `hasEdits`. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const { t } = useTranslation();
  const isSignedIn = useCurrentStaff() !== null;
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const allowRemoval = usePreventRemove(hasEdits && isSignedIn && !isLeaving, setBlockedNavigation);

  function discardEdits(): void {
    setIsLeaving(true);
    blockedNavigation?.repeat();
  }

  return {
    discardDialog: blockedNavigation && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onConfirm={discardEdits}
        onClose={() => setBlockedNavigation(null)}
      />
    ),
    releaseGuard() {
      setIsLeaving(true);
      allowRemoval();
    },
  };
}
