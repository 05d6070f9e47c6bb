import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import type { PlanRouteParams } from '../../../../src/components/domain/housing/planNavigation';
import { RoomPlanReview } from '../../../../src/components/domain/housing/RoomPlanReview';
import { useRoomPlan } from '../../../../src/hooks/useGroupHousing';

export default function RoomPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    hotelId,
    pilgrimIds = '',
    groupName,
  } = useLocalSearchParams<PlanRouteParams & { hotelId: string }>();
  const source = useRoomPlan({ hotelId, pilgrimIds: pilgrimIds.split(',') });
  if (!source.data) return <PendingDataScreen title={t('housing.plan.title')} source={source} />;
  return (
    <RoomPlanReview
      key={source.updatedAtMs}
      snapshot={source.data}
      groupName={groupName}
      onReplan={source.refetch}
    />
  );
}
