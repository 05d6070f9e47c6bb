import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findPlanRefusal } from '../../../../server/src/rules/roomEligibility';
import type { PlanPilgrim } from '../../../api/generated/api';
import type { RoomOption } from '../../../domain/roomOptions';
import type { PlannedRoom } from '../../../domain/roomPlan';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { InlineAlert } from '../../ui/InlineAlert';
import { ModalSheet } from '../../ui/ModalSheet';
import { RowGroup } from '../../ui/RowGroup';
import { createStaticSource } from '../common/staticSource';
import { OccupantListItem } from './OccupantListItem';
import { RoomPicker } from './RoomPicker';
import { useHousingLabels } from './useHousingLabels';

/** The pilgrims of one planned room, or those who are left out for one reason. */
export interface PlanSelection {
  title: string;
  pilgrims: PlanPilgrim[];
  isAssignable: boolean;
}

interface ReassignSheetProps {
  selection: PlanSelection;
  rooms: PlannedRoom[];
  /** A null `roomId` leaves the pilgrim out of the plan. */
  onReassign: (pilgrimId: string, roomId: string | null) => void;
  onClose: () => void;
}

/** Picks a pilgrim of `selection`, then another room for them. */
export function ReassignSheet({
  selection,
  rooms,
  onReassign,
  onClose,
}: ReassignSheetProps): ReactNode {
  const { t } = useTranslation();
  const [pilgrim, setPilgrim] = useState<PlanPilgrim | null>(null);
  const [refusedOption, setRefusedOption] = useState<RoomOption | null>(null);
  const { describeRefusal } = useHousingLabels();

  if (!pilgrim) {
    return (
      <ModalSheet title={selection.title} onClose={onClose}>
        {selection.isAssignable && (
          <AppText color="textMuted">{t('housing.plan.reassignHint')}</AppText>
        )}
        <RowGroup>
          {selection.pilgrims.map((member) => (
            <OccupantListItem
              key={member.pilgrimId}
              occupant={member}
              onPress={selection.isAssignable ? () => setPilgrim(member) : undefined}
            />
          ))}
        </RowGroup>
      </ModalSheet>
    );
  }

  const { pilgrimId, fullName } = pilgrim;
  function reassignPilgrim(roomId: string | null): void {
    onReassign(pilgrimId, roomId);
    onClose();
  }

  return (
    <ModalSheet title={fullName} onClose={onClose} isTall isScrollable={false}>
      <RoomPicker
        rooms={createStaticSource(rooms)}
        pilgrim={{ ...pilgrim, id: pilgrimId }}
        findRefusal={findPlanRefusal}
        selectedRoomId={refusedOption?.room.id}
        onSelect={(option) =>
          option.refusal ? setRefusedOption(option) : reassignPilgrim(option.room.id)
        }
      />
      {refusedOption?.refusal && (
        <InlineAlert tone="danger" title={describeRefusal(refusedOption.refusal)} />
      )}
      <AppButton
        variant="secondary"
        label={t('housing.plan.remove')}
        onPress={() => reassignPilgrim(null)}
      />
    </ModalSheet>
  );
}
