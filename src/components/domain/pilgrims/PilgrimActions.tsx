import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import { useAppServices } from '../../../hooks/useAppServices';
import { useReactivatePilgrim } from '../../../hooks/useHousing';
import { useRunAction } from '../../../hooks/useRunAction';
import { useUndoReceive } from '../../../hooks/useUndoReceive';
import { enqueueReceive } from '../../../services/reception/enqueuePilgrimOps';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ButtonRow } from '../../ui/ButtonRow';
import { OpenStayActions } from '../housing/StayActions';

interface PilgrimActionsProps {
  pilgrim: Pilgrim;
  /** Called just before the receive is queued. */
  onReceive: () => void;
}

/** The footer of Pilgrim Detail: the next step for the pilgrim's status, and the secondary actions. */
export function PilgrimActions({ pilgrim, onReceive }: PilgrimActionsProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const services = useAppServices();
  const undoReceive = useUndoReceive(pilgrim);
  const reactivatePilgrim = useReactivatePilgrim();
  const { id, status } = pilgrim;
  const houseAction = {
    icon: 'bed-outline',
    label: t('pilgrims.house'),
    onPress: () => router.navigate(`/housing/assign/${id}`),
  } as const;

  function markReceived(): Promise<boolean> {
    onReceive();
    return runAction(
      () => enqueueReceive(services, pilgrim),
      t('pilgrims.receivedToast', { name: pilgrim.fullName }),
    );
  }

  return (
    <>
      {status === 'expected' && (
        <AppButton icon="checkmark" label={t('pilgrims.markReceived')} onPress={markReceived} />
      )}
      {status === 'received' && <AppButton {...houseAction} />}
      {status === 'housed' && <OpenStayActions pilgrimId={id} />}
      {status === 'checkedOut' && (
        <AppButton
          icon="bus-outline"
          label={t('housing.continueToNextCity')}
          onPress={() => runAction(() => reactivatePilgrim(id), t('housing.reactivated'))}
        />
      )}
      <ButtonRow>
        {undoReceive && (
          <AppButton
            variant="secondary"
            isCompact
            icon="arrow-undo-outline"
            label={t('reception.undoReceive')}
            onPress={undoReceive}
          />
        )}
        {status === 'expected' && (
          <AppButton {...houseAction} variant="secondary" isCompact isDisabled />
        )}
        <AppButton
          variant="secondary"
          isCompact
          icon="alert-circle-outline"
          label={t('issues.report')}
          onPress={() => router.navigate(`/pilgrims/${id}/report-issue`)}
        />
      </ButtonRow>
      {status === 'expected' && (
        <AppText variant="small" color="textMuted" align="center">
          {t('pilgrims.receiveBeforeHousing')}
        </AppText>
      )}
    </>
  );
}
