import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../../../src/api/generated/api';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { HotelPicker } from '../../../../src/components/domain/housing/HotelPicker';
import { HousingSteps } from '../../../../src/components/domain/housing/HousingSteps';
import type { PlanRouteParams } from '../../../../src/components/domain/housing/planNavigation';
import type {
  HotelSelection,
  SelectedHotel,
} from '../../../../src/components/domain/housing/useHotelSelection';

/** The city and hotel steps of a room plan. They start empty: a group's next hotel is rarely its last. */
export default function PlanHotelScreen(): ReactNode {
  const { t } = useTranslation();
  const { pilgrimIds = '', groupName } = useLocalSearchParams<PlanRouteParams>();
  const [city, selectCity] = useState<City | null>(null);

  function selectHotel({ id }: SelectedHotel): void {
    router.navigate({ pathname: `/housing/plan/${id}`, params: { pilgrimIds, groupName } });
  }

  const selection: HotelSelection = { city, hotel: null, selectCity, selectHotel };
  return (
    <AppScreen
      isScrollable={false}
      title={t(city ? 'housing.chooseHotel' : 'housing.chooseCity')}
      subtitle={groupName ?? t('pilgrims.count', { count: pilgrimIds.split(',').length })}
    >
      <HousingSteps selection={selection} />
      <HotelPicker selection={selection} />
    </AppScreen>
  );
}
