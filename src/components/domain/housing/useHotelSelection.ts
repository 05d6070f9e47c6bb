import { useState } from 'react';
import type { City } from '../../../api/generated/api';
import type { Preferences } from '../../../domain/preferences';
import { usePreference, useUpdatePreferences } from '../../../hooks/usePreferences';

export type SelectedHotel = NonNullable<Preferences['lastHotel']>;

export interface HotelSelection {
  city: City | null;
  hotel: SelectedHotel | null;
  /** Null returns to the city step. Either way the hotel is cleared. */
  selectCity: (city: City | null) => void;
  selectHotel: (hotel: SelectedHotel) => void;
}

/** The city and hotel steps of housing. They start at the hotel that was chosen last on this phone. */
export function useHotelSelection(): HotelSelection {
  const lastHotel = usePreference('lastHotel');
  const updatePreferences = useUpdatePreferences();
  const [selection, setSelection] = useState({ city: lastHotel?.city ?? null, hotel: lastHotel });
  return {
    ...selection,
    selectCity: (city) => setSelection({ city, hotel: null }),
    selectHotel({ id, name, city }) {
      const hotel = { id, name, city };
      setSelection({ city, hotel });
      updatePreferences({ lastHotel: hotel });
    },
  };
}
