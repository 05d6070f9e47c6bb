import { useTranslation } from 'react-i18next';
import type { ListStaysParams, Stay } from '../api/generated/api';
import { groupItems } from '../domain/collections';
import { getCountryNames } from '../i18n/countries';
import { useFormatters } from '../i18n/useFormatters';
import { shareTable, type ShareFormat, type TableDocument } from '../services/housing/shareTable';
import { useAppServices } from './useAppServices';
import { requestOpenStays } from './useGroupHousing';

export type RoomingEntry = Pick<
  Stay,
  | 'roomId'
  | 'roomNumber'
  | 'hotelName'
  | 'fullName'
  | 'gender'
  | 'nationality'
  | 'passportNo'
  | 'nationalId'
  | 'groupName'
>;

export interface RoomingList {
  /** The hotel or group that the list is about. */
  subject: string;
  /** True for a plan that is not saved yet. */
  isDraft?: boolean;
  /** Resolves to the entries in room-number order. */
  loadEntries: () => Promise<RoomingEntry[]>;
}

/** The list of the stays that match `filter` and are open at the moment of sharing. */
export function useRoomingList(subject: string, filter: ListStaysParams): RoomingList {
  const { api } = useAppServices();
  return { subject, loadEntries: async () => (await requestOpenStays(api, filter)).data };
}

/** Returns a function that shares a rooming list in the app's language. */
export function useShareRoomingList(): (list: RoomingList, format: ShareFormat) => Promise<void> {
  const { t } = useTranslation();
  const { language, formatDate, joinDetails } = useFormatters();
  const { clock, device } = useAppServices();

  return async ({ subject, isDraft, loadEntries }, format) => {
    const countryNames = getCountryNames(language);
    const columns: { title: string; getCell: (entry: RoomingEntry) => string | null }[] = [
      { title: t('housing.room'), getCell: (entry) => entry.roomNumber },
      { title: t('pilgrims.field.fullName'), getCell: (entry) => entry.fullName },
      {
        title: t('pilgrims.field.gender'),
        getCell: ({ gender }) => t(`pilgrims.gender.${gender}`),
      },
      {
        title: t('pilgrims.field.nationality'),
        getCell: ({ nationality }) => countryNames[nationality] ?? nationality,
      },
      {
        title: t('housing.roomingList.documentNumber'),
        getCell: (entry) => entry.passportNo ?? entry.nationalId,
      },
      { title: t('pilgrims.field.groupName'), getCell: (entry) => entry.groupName },
      { title: t('housing.hotel'), getCell: (entry) => entry.hotelName },
    ];
    const entriesByHotel = groupItems(await loadEntries(), (entry) => entry.hotelName);
    const entries = [...entriesByHotel.values()].flat();
    const entriesByRoom = groupItems(entries, (entry) => entry.roomId);
    const now = clock.getNow();
    const table: TableDocument = {
      language,
      title: joinDetails(
        t(isDraft ? 'housing.roomingList.draftTitle' : 'housing.roomingList.title'),
        subject,
      ),
      subtitle: joinDetails(
        t('pilgrims.count', { count: entries.length }),
        t('housing.roomCount', { count: entriesByRoom.size }),
        formatDate(now, 'fullDate'),
        formatDate(now, 'time'),
      ),
      columnTitles: columns.map((column) => column.title),
      sections: [...entriesByRoom.values()].map((roomEntries) =>
        roomEntries.map((entry) => columns.map((column) => column.getCell(entry) ?? '')),
      ),
    };
    await shareTable(device.fileSharing, table, format);
  };
}
