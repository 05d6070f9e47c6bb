import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stay } from '../../../api/generated/api';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useCheckOutStay, useStayList } from '../../../hooks/useHousing';
import { useRunAction } from '../../../hooks/useRunAction';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useDisclosure } from '../../ui/useDisclosure';

export type StaySummary = Pick<
  Stay,
  'id' | 'pilgrimId' | 'fullName' | 'roomNumber' | 'hotelId' | 'hotelName'
>;

interface StayActionsProps {
  /** Undefined disables both actions. */
  stay: StaySummary | undefined;
  onDone?: () => void;
}

export function StayActions({ stay, onDone }: StayActionsProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const checkOutStay = useCheckOutStay();
  const dialog = useDisclosure();

  function startMove(): void {
    onDone?.();
    router.navigate(`/housing/assign/${stay?.pilgrimId}?stayId=${stay?.id}`);
  }

  async function confirmCheckOut({ id, fullName }: StaySummary): Promise<void> {
    await runAction(() => checkOutStay(id), t('housing.checkedOutToast', { name: fullName }));
    onDone?.();
  }

  return (
    <>
      <ButtonRow>
        <AppButton
          icon="swap-horizontal"
          label={t('housing.move')}
          isDisabled={!stay}
          onPress={startMove}
        />
        <AppButton
          variant="secondary"
          icon="exit-outline"
          label={t('housing.checkOut')}
          isDisabled={!stay}
          onPress={dialog.open}
        />
      </ButtonRow>
      {stay && dialog.isOpen && (
        <ConfirmDialog
          title={t('housing.checkOutTitle', { name: stay.fullName })}
          message={t('housing.checkOutMessage', { number: stay.roomNumber, hotel: stay.hotelName })}
          confirmLabel={t('housing.confirmCheckOut')}
          onConfirm={() => confirmCheckOut(stay)}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

/** Loads a housed pilgrim's stay, which only the server knows, and offers its actions. */
export function OpenStayActions({ pilgrimId }: { pilgrimId: string }): ReactNode {
  const { describeError } = useErrorMessages();
  const { data: stays, error } = useStayList({ pilgrimId });
  return (
    <>
      {!stays && !!error && (
        <AppText variant="small" color="textMuted" align="center">
          {describeError(error)}
        </AppText>
      )}
      <StayActions stay={stays?.[0]} />
    </>
  );
}
