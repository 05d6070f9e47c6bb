import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { HotelPicker } from '../../../../src/components/domain/housing/HotelPicker';
import { HousingSteps } from '../../../../src/components/domain/housing/HousingSteps';
import { RoomConfirmation } from '../../../../src/components/domain/housing/RoomConfirmation';
import { HotelRoomPicker } from '../../../../src/components/domain/housing/RoomPicker';
import { useHotelSelection } from '../../../../src/components/domain/housing/useHotelSelection';
import type { RoomOption } from '../../../../src/domain/roomOptions';
import { usePilgrim } from '../../../../src/hooks/usePilgrims';
import { useFormatters } from '../../../../src/i18n/useFormatters';

/** Checks a pilgrim in or, given a `stayId`, moves them. */
export default function AssignRoomScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { pilgrimId, stayId } = useLocalSearchParams<{ pilgrimId: string; stayId?: string }>();
  const source = usePilgrim(pilgrimId);
  const selection = useHotelSelection();
  const [chosenOption, setChosenOption] = useState<RoomOption | null>(null);
  const pilgrim = source.data;
  if (!pilgrim) return <PendingDataScreen title={t('housing.title')} source={source} />;

  const { city, hotel } = selection;
  const option = chosenOption?.room.hotelId === hotel?.id ? chosenOption : null;
  const hotelStepTitle = t(city ? 'housing.chooseHotel' : 'housing.chooseCity');
  return (
    <AppScreen
      isScrollable={false}
      title={hotel ? t('housing.chooseRoom') : hotelStepTitle}
      subtitle={joinDetails(
        pilgrim.fullName,
        t(`pilgrims.gender.${pilgrim.gender}`),
        pilgrim.groupName,
      )}
      footer={
        hotel &&
        option && (
          <RoomConfirmation
            key={option.room.id}
            pilgrim={pilgrim}
            hotel={hotel}
            option={option}
            stayId={stayId}
          />
        )
      }
    >
      <HousingSteps selection={selection} />
      {hotel ? (
        <HotelRoomPicker
          hotelId={hotel.id}
          pilgrim={pilgrim}
          selectedRoomId={option?.room.id}
          onSelect={setChosenOption}
        />
      ) : (
        <HotelPicker selection={selection} />
      )}
    </AppScreen>
  );
}
