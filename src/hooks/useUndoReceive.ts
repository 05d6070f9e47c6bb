import { useTranslation } from 'react-i18next';
import { mayUndoReceive } from '../../server/src/rules/receiveUndo';
import type { Pilgrim } from '../api/generated/api';
import { useShowToast } from '../components/ui/Toast';
import { enqueueUndoReceive } from '../services/reception/enqueuePilgrimOps';
import { useAppServices } from './useAppServices';
import { useRunAction } from './useRunAction';
import { useCurrentStaff } from './useSession';

/** Returns the action that undoes the pilgrim's receive, or undefined if this user cannot undo it. */
export function useUndoReceive(pilgrim: Pilgrim | undefined): (() => Promise<unknown>) | undefined {
  const { t } = useTranslation();
  const services = useAppServices();
  const staff = useCurrentStaff();
  const runAction = useRunAction();
  const showToast = useShowToast();
  if (!staff || pilgrim?.status !== 'received') return undefined;

  const isPermittedNow = (): boolean => mayUndoReceive(staff, pilgrim, services.clock.getNow());
  if (!isPermittedNow()) return undefined;
  return async () => {
    // The receiver's 5 minutes can end while the button is on screen.
    if (!isPermittedNow()) return showToast(t('errors.codes.UNDO_NOT_PERMITTED'), 'danger');
    return runAction(
      () => enqueueUndoReceive(services, pilgrim),
      t('reception.undoneToast', { name: pilgrim.fullName }),
    );
  };
}
