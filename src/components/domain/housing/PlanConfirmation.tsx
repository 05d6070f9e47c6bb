import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiRequestError } from '../../../api/errors';
import type { Assignment, PlanPilgrim } from '../../../api/generated/api';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useSaveStayBatch } from '../../../hooks/useGroupHousing';
import { useFormatters } from '../../../i18n/useFormatters';
import { AppButton } from '../../ui/AppButton';
import { InlineAlert } from '../../ui/InlineAlert';
import { useShowToast } from '../../ui/Toast';
import { navigateBack } from '../common/navigation';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { finishRoomPlan } from './planNavigation';

interface PlanConfirmationProps {
  assignments: Assignment[];
  pilgrims: PlanPilgrim[];
  hotelName: string;
  groupName: string | undefined;
  hasEdits: boolean;
  onReplan: () => Promise<unknown>;
}

/** A refusal means that the plan is out of date. After any other failure the same batch can be resent. */
function isPlanRefused(error: unknown): error is ApiRequestError {
  return error instanceof ApiRequestError && [404, 409, 422].includes(error.status);
}

/** The footer of a room plan: saves the batch, explains a failure, and asks before edits are lost. */
export function PlanConfirmation({
  assignments,
  pilgrims,
  hotelName,
  groupName,
  hasEdits,
  onReplan,
}: PlanConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { describeError } = useErrorMessages();
  const showToast = useShowToast();
  const saveStayBatch = useSaveStayBatch();
  const { discardDialog, releaseGuard } = useDiscardGuard(hasEdits);
  const [failure, setFailure] = useState<unknown>(null);
  const count = assignments.length;
  const isMove = assignments.every((assignment) => assignment.expectedStayId);

  async function savePlan(): Promise<void> {
    setFailure(null);
    try {
      await saveStayBatch(assignments);
      showToast(t('housing.plan.savedToast', { count, hotel: hotelName }));
      releaseGuard();
      finishRoomPlan(groupName);
    } catch (error) {
      setFailure(error);
    }
  }

  function describeConflict(error: ApiRequestError): string {
    const { roomNumber: number, pilgrimId } = error.details;
    if (error.code === 'ROOM_FULL') return t('housing.plan.roomFilled', { number });
    return joinDetails(
      typeof number === 'string' && t('housing.roomTitle', { number }),
      pilgrims.find((pilgrim) => pilgrim.pilgrimId === pilgrimId)?.fullName,
      describeError(error),
    );
  }

  function renderAction(): ReactNode {
    if (isPlanRefused(failure)) {
      return (
        <>
          <InlineAlert
            tone="danger"
            title={describeConflict(failure)}
            message={t('housing.plan.nothingSaved')}
          />
          <AppButton icon="refresh" label={t('housing.plan.replan')} onPress={onReplan} />
        </>
      );
    }
    if (count === 0)
      return <AppButton label={t('housing.plan.chooseAnotherHotel')} onPress={navigateBack} />;
    return (
      <>
        {failure !== null && <InlineAlert tone="danger" title={describeError(failure)} />}
        <AppButton
          label={t(isMove ? 'housing.plan.confirmMove' : 'housing.plan.confirmCheckIn', { count })}
          onPress={savePlan}
        />
      </>
    );
  }

  return (
    <>
      {renderAction()}
      {discardDialog}
    </>
  );
}
