import { useTranslation } from 'react-i18next';
import type { OccupiedRoom, RoomOption } from '../../../domain/roomOptions';
import { useFormatters } from '../../../i18n/useFormatters';

interface HousingLabels {
  /** For example "Women · 3 of 4". */
  describeOccupancy: (room: OccupiedRoom) => string;
  describeRefusal: (refusal: NonNullable<RoomOption['refusal']>) => string;
}

export function useHousingLabels(): HousingLabels {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  return {
    describeOccupancy: ({ gender, occupants, capacity }) =>
      joinDetails(
        t(`housing.roomGender.${gender}`),
        t('housing.occupancy', { occupantCount: occupants.length, capacity }),
      ),
    describeRefusal: (refusal) =>
      t(refusal === 'ROOM_FULL' ? 'housing.roomIsFull' : `errors.codes.${refusal}`),
  };
}
