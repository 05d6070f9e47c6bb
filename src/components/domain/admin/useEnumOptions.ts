import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CITIES,
  FLIGHT_STATUSES,
  GENDERS,
  ROLES,
  ROOM_GENDERS,
} from '../../../../server/src/rules/enums';
import type { City, FlightStatus, Gender, Role, RoomGender } from '../../../api/generated/api';
import { getCountryNames } from '../../../i18n/countries';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Option } from '../../ui/OptionSheet';

interface EnumOptions {
  genders: Option<Gender>[];
  roomGenders: Option<RoomGender>[];
  flightStatuses: Option<FlightStatus>[];
  cities: Option<City>[];
  roles: Option<Role>[];
  nationalities: Option[];
}

/** The fixed choices of the admin forms, in the user's language. */
export function useEnumOptions(): EnumOptions {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return {
      genders: GENDERS.map((value) => ({ value, label: t(`pilgrims.gender.${value}`) })),
      roomGenders: ROOM_GENDERS.map((value) => ({
        value,
        label: t(`housing.roomGender.${value}`),
      })),
      flightStatuses: FLIGHT_STATUSES.map((value) => ({
        value,
        label: t(`flights.status.${value}`),
      })),
      cities: CITIES.map((value) => ({ value, label: t(`housing.cityName.${value}`) })),
      roles: ROLES.map((value) => ({
        value,
        label: t(`common.role.${value}`),
        description: t(`admin.staff.roleHint.${value}`),
      })),
      nationalities: Object.entries(getCountryNames(language))
        .map(([value, label]) => ({ value, label }))
        .sort((first, second) => collator.compare(first.label, second.label)),
    };
  }, [t, language]);
}
