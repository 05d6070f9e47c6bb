import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BATCH_SIZE } from '../../../server/src/rules/limits';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { AwaitingRoomList } from '../../../src/components/domain/housing/AwaitingRoomList';
import { GroupList } from '../../../src/components/domain/housing/GroupList';
import { HotelList } from '../../../src/components/domain/housing/HotelList';
import {
  startRoomPlan,
  type HousingRouteParams,
} from '../../../src/components/domain/housing/planNavigation';
import { AppButton } from '../../../src/components/ui/AppButton';
import { InlineAlert } from '../../../src/components/ui/InlineAlert';
import { SegmentedControl } from '../../../src/components/ui/SegmentedControl';

const SEGMENTS = ['groups', 'needsRoom', 'hotels'] as const;

function SelectionFooter({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  if (count > MAX_BATCH_SIZE)
    return <InlineAlert tone="warning" title={t('housing.batchLimit', { max: MAX_BATCH_SIZE })} />;
  return (
    <AppButton
      icon="bed-outline"
      label={count === 0 ? t('housing.selectPilgrims') : t('housing.houseSelected', { count })}
      isDisabled={count === 0}
      onPress={onPress}
    />
  );
}

export default function HousingScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('groups');
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const { planSavedAt } = useLocalSearchParams<HousingRouteParams>();
  const [previousPlanSavedAt, setPreviousPlanSavedAt] = useState(planSavedAt);
  if (planSavedAt !== previousPlanSavedAt) {
    setPreviousPlanSavedAt(planSavedAt);
    setSelectedIds(null);
  }

  return (
    <AppScreen
      isScrollable={false}
      title={t('housing.title')}
      footer={
        segment === 'needsRoom' &&
        selectedIds && (
          <SelectionFooter count={selectedIds.length} onPress={() => startRoomPlan(selectedIds)} />
        )
      }
    >
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`housing.segment.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'groups' && <GroupList />}
      {segment === 'needsRoom' && (
        <AwaitingRoomList selectedIds={selectedIds} onSelectionChange={setSelectedIds} />
      )}
      {segment === 'hotels' && (
        <HotelList onSelect={(hotel) => router.navigate(`/housing/hotels/${hotel.id}`)} />
      )}
    </AppScreen>
  );
}
