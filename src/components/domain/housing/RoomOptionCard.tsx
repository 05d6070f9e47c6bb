import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RoomOption } from '../../../domain/roomOptions';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { BedIcons } from './BedIcons';

function RoomIndicators({
  option: { room, refusal, hasGroupMember },
}: {
  option: RoomOption;
}): ReactNode {
  const { t } = useTranslation();
  if (refusal) {
    const label =
      refusal === 'GENDER_MISMATCH'
        ? t(`housing.onlyFor.${room.gender}`)
        : t(`housing.refusalLabel.${refusal}`);
    return <StatusIndicator icon="close-circle" tone="neutral" label={label} />;
  }
  return (
    <View style={layout.indicatorColumn}>
      {hasGroupMember && (
        <StatusIndicator icon="people" tone="primary" label={t('housing.sameGroup')} />
      )}
      {room.isAccessible && (
        <StatusIndicator icon="accessibility" tone="success" label={t('housing.accessible')} />
      )}
    </View>
  );
}

interface RoomOptionCardProps {
  option: RoomOption;
  isSelected: boolean;
  onPress: () => void;
}

export function RoomOptionCard({ option, isSelected, onPress }: RoomOptionCardProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { number, gender, capacity, occupants } = option.room;
  const occupantNames = occupants.map((occupant) => occupant.fullName);
  return (
    <SurfaceCard isSelected={isSelected} onPress={onPress}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyBold">{t('housing.roomTitle', { number })}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinLines(
              joinDetails(
                t(`housing.roomGender.${gender}`),
                occupants.length === 0 && t('housing.emptyRoom'),
              ),
              ...occupantNames,
            )}
          </AppText>
        </View>
        <RoomIndicators option={option} />
      </View>
      <BedIcons occupantCount={occupants.length} capacity={capacity} />
    </SurfaceCard>
  );
}
