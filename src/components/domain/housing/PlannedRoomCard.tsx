import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { holdsOneFamily, type PlannedRoom } from '../../../domain/roomPlan';
import { joinLines } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { useHousingLabels } from './useHousingLabels';

export function PlannedRoomCard({
  room,
  onPress,
}: {
  room: PlannedRoom;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { describeOccupancy } = useHousingLabels();
  return (
    <SurfaceCard onPress={onPress}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyBold">{t('housing.roomTitle', { number: room.number })}</AppText>
          <AppText variant="caption" color="textMuted">
            {describeOccupancy(room)}
          </AppText>
        </View>
        <View style={layout.indicatorColumn}>
          {holdsOneFamily(room) && (
            <StatusIndicator icon="heart" tone="primary" label={t('housing.plan.oneFamily')} />
          )}
          {room.isAccessible && (
            <StatusIndicator icon="accessibility" tone="success" label={t('housing.accessible')} />
          )}
          {!room.isAccessible &&
            room.assignedPilgrims.some((pilgrim) => pilgrim.needsWheelchair) && (
              <StatusIndicator
                icon="accessibility"
                tone="warning"
                label={t('housing.plan.notAccessible')}
              />
            )}
        </View>
      </View>
      <AppText>{joinLines(...room.assignedPilgrims.map((pilgrim) => pilgrim.fullName))}</AppText>
    </SurfaceCard>
  );
}
