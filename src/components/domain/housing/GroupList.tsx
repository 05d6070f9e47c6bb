import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toGroupReference, type ListedGroup } from '../../../domain/pilgrimGroups';
import { useGroupList } from '../../../hooks/useGroupHousing';
import { useSearchText } from '../../../hooks/useSearchText';
import { useFormatters } from '../../../i18n/useFormatters';
import { ListItem } from '../../ui/ListItem';
import { SearchField } from '../../ui/SearchField';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { PILGRIM_STATUS_APPEARANCE } from '../pilgrims/pilgrimAppearance';
import { LiveDataList } from './LiveDataList';

function GroupStatus({
  group: { awaitingRoomCount, housedCount },
}: {
  group: ListedGroup;
}): ReactNode {
  const { t } = useTranslation();
  if (awaitingRoomCount > 0) {
    const label = t('housing.group.awaitingCount', { count: awaitingRoomCount });
    return <StatusIndicator icon="time" tone="warning" label={label} />;
  }
  const status = housedCount > 0 ? 'housed' : 'checkedOut';
  return (
    <StatusIndicator
      {...PILGRIM_STATUS_APPEARANCE[status]}
      label={t(`pilgrims.status.${status}`)}
    />
  );
}

/** The groups that have arrived, under their flights, latest first. */
export function GroupList(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const { search, fieldProps } = useSearchText();
  const groups = useGroupList(search);
  return (
    <>
      <SearchField label={t('housing.group.search')} {...fieldProps} />
      <LiveDataList
        source={groups}
        getItemKey={({ arrival, groupName }) => `${arrival.id}/${groupName}`}
        sections={{
          getKey: ({ arrival }) =>
            joinDetails(
              arrival.flightCode ?? t('pilgrims.noFlight'),
              formatDate(arrival.arrivalAt, 'shortDate'),
            ),
        }}
        isFiltered={search !== ''}
        empty={{
          icon: 'people-outline',
          title: t('housing.group.none'),
          message: t('housing.group.noneHint'),
        }}
        renderItem={(group) => (
          <ListItem
            title={group.groupName}
            subtitle={t('pilgrims.count', { count: group.pilgrimCount })}
            trailing={<GroupStatus group={group} />}
            hasChevron
            onPress={() =>
              router.navigate({ pathname: '/housing/group', params: toGroupReference(group) })
            }
          />
        )}
      />
    </>
  );
}
