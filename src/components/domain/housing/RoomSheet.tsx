import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Room } from '../../../api/generated/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { AppText } from '../../ui/AppText';
import { ModalSheet } from '../../ui/ModalSheet';
import { RowGroup } from '../../ui/RowGroup';
import { BedIcons } from './BedIcons';
import { OccupantActions } from './OccupantActions';
import { OccupantListItem } from './OccupantListItem';
import type { StaySummary } from './StayActions';

interface RoomSheetProps {
  room: Room;
  hotelName: string;
  onClose: () => void;
}

/** Lists a room's occupants; choosing one shows that stay's actions. */
export function RoomSheet({ room, hotelName, onClose }: RoomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const [stay, setStay] = useState<StaySummary | null>(null);
  const { hotelId, number, gender, capacity, occupants, isAccessible } = room;

  if (stay) {
    return (
      <ModalSheet title={stay.fullName} onClose={onClose}>
        <OccupantActions stay={stay} onDone={onClose} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={t('housing.roomTitle', { number })} onClose={onClose}>
      <AppText color="textMuted">
        {joinDetails(
          t(`housing.roomGender.${gender}`),
          isAccessible && t('housing.accessible'),
          occupants.length === 0 && t('housing.emptyRoom'),
        )}
      </AppText>
      <BedIcons occupantCount={occupants.length} capacity={capacity} />
      <RowGroup>
        {occupants.map((occupant) => (
          <OccupantListItem
            key={occupant.stayId}
            occupant={occupant}
            onPress={() =>
              setStay({ ...occupant, id: occupant.stayId, roomNumber: number, hotelId, hotelName })
            }
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
