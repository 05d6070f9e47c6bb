import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Occupant } from '../../../api/generated/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { ListItem } from '../../ui/ListItem';

interface OccupantListItemProps {
  occupant: Pick<Occupant, 'fullName' | 'gender' | 'groupName'> & { needsWheelchair?: boolean };
  onPress?: () => void;
}

export function OccupantListItem({ occupant, onPress }: OccupantListItemProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { fullName, gender, groupName, needsWheelchair } = occupant;
  return (
    <ListItem
      title={fullName}
      subtitle={joinDetails(
        t(`pilgrims.gender.${gender}`),
        groupName,
        needsWheelchair && t('pilgrims.wheelchair'),
      )}
      onPress={onPress}
    />
  );
}
