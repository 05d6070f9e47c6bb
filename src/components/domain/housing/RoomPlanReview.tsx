import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildPlanDraft,
  UNASSIGNED_REASONS,
  type PlanEdits,
  type PlannedRoom,
  type PlanSnapshot,
} from '../../../domain/roomPlan';
import type { RoomingEntry } from '../../../hooks/useRoomingList';
import { useFormatters } from '../../../i18n/useFormatters';
import { SummaryCard } from '../../ui/SummaryCard';
import { AppScreen } from '../common/AppScreen';
import { DataList } from '../common/DataList';
import { createStaticSource } from '../common/staticSource';
import { PlanConfirmation } from './PlanConfirmation';
import { PlannedRoomCard } from './PlannedRoomCard';
import { ReassignSheet, type PlanSelection } from './ReassignSheet';
import { RoomingListButton } from './RoomingListButton';
import { UnassignedAlert } from './UnassignedAlert';

interface RoomPlanReviewProps {
  snapshot: PlanSnapshot;
  groupName: string | undefined;
  onReplan: () => Promise<unknown>;
}

/** The screen of a loaded plan, on which staff reassign people and confirm. */
export function RoomPlanReview({ snapshot, groupName, onReplan }: RoomPlanReviewProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const [edits, setEdits] = useState<PlanEdits>(new Map());
  const [selection, setSelection] = useState<PlanSelection | null>(null);
  const { assignments, rooms, unassignedByReason, assignableCount } = useMemo(
    () => buildPlanDraft(snapshot, edits),
    [snapshot, edits],
  );
  const usedRooms = rooms.filter((room) => room.assignedPilgrims.length > 0);
  const hotelName = snapshot.hotel.name;
  const subtitle = joinDetails(groupName, hotelName);

  function loadEntries(): Promise<RoomingEntry[]> {
    return Promise.resolve(
      usedRooms.flatMap(({ id: roomId, number: roomNumber, assignedPilgrims }) =>
        assignedPilgrims.map((pilgrim) => ({ ...pilgrim, roomId, roomNumber, hotelName })),
      ),
    );
  }

  function openRoom({ number, assignedPilgrims }: PlannedRoom): void {
    setSelection({
      title: t('housing.roomTitle', { number }),
      pilgrims: assignedPilgrims,
      isAssignable: true,
    });
  }

  return (
    <AppScreen
      isScrollable={false}
      title={t('housing.plan.title')}
      subtitle={subtitle}
      actions={
        usedRooms.length > 0 && (
          <RoomingListButton list={{ subject: subtitle, isDraft: true, loadEntries }} />
        )
      }
      footer={
        <PlanConfirmation
          assignments={assignments}
          pilgrims={snapshot.plan.pilgrims}
          hotelName={hotelName}
          groupName={groupName}
          hasEdits={edits.size > 0}
          onReplan={onReplan}
        />
      }
    >
      <DataList
        source={createStaticSource(usedRooms)}
        itemLayout="cards"
        getItemKey={(room) => room.id}
        header={
          <>
            <SummaryCard
              title={t('housing.plan.withBed')}
              badge={{
                icon: 'bed-outline',
                label: t('housing.roomCount', { count: usedRooms.length }),
              }}
              count={assignments.length}
              totalCount={assignableCount}
            />
            {UNASSIGNED_REASONS.map((reason) => (
              <UnassignedAlert
                key={reason}
                reason={reason}
                pilgrims={unassignedByReason.get(reason) ?? []}
                onOpen={setSelection}
              />
            ))}
          </>
        }
        empty={{
          icon: 'business-outline',
          title: t('housing.plan.empty'),
        }}
        renderItem={(room) => <PlannedRoomCard room={room} onPress={() => openRoom(room)} />}
      />
      {selection && (
        <ReassignSheet
          selection={selection}
          rooms={rooms}
          onReassign={(pilgrimId, roomId) => setEdits(new Map(edits).set(pilgrimId, roomId))}
          onClose={() => setSelection(null)}
        />
      )}
    </AppScreen>
  );
}
