import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  countRoomsInRange,
  listRoomNumbers,
  type RoomRange,
} from '../../../../server/src/rules/roomRange';
import { layout } from '../../../theme/layout';
import { DetailRow } from '../../ui/DetailRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';

interface RoomRangePreviewProps {
  range: RoomRange;
  newRoomCount: number;
}

/** The room numbers of the first and the last floor, and how many rooms are new. */
export function RoomRangePreview({ range, newRoomCount }: RoomRangePreviewProps): ReactNode {
  const { t } = useTranslation();
  const existingCount = countRoomsInRange(range) - newRoomCount;
  return (
    <View style={layout.column}>
      <SectionTitle title={t('admin.roomRange.preview')} />
      <RowGroup>
        {[...new Set([range.firstFloor, range.lastFloor])].map((floor) => {
          const numbers = listRoomNumbers({ ...range, firstFloor: floor, lastFloor: floor });
          return (
            <DetailRow
              key={floor}
              label={t('admin.roomRange.floor', { floor })}
              value={t('admin.roomRange.numbers', { first: numbers[0], last: numbers.at(-1) })}
            />
          );
        })}
        <DetailRow
          label={t('admin.roomRange.total')}
          value={t('housing.roomCount', { count: newRoomCount })}
        />
        {existingCount > 0 && (
          <DetailRow
            label={t('admin.roomRange.existing')}
            value={t('housing.roomCount', { count: existingCount })}
          />
        )}
      </RowGroup>
    </View>
  );
}
