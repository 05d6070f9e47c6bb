import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../src/api/generated/api';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../src/components/domain/common/DataList';
import { PendingDataScreen } from '../../../src/components/domain/common/PendingDataScreen';
import { GroupActions } from '../../../src/components/domain/housing/GroupActions';
import { RoomingListButton } from '../../../src/components/domain/housing/RoomingListButton';
import { ListItem } from '../../../src/components/ui/ListItem';
import { StatusIndicator } from '../../../src/components/ui/StatusIndicator';
import { SummaryCard } from '../../../src/components/ui/SummaryCard';
import type { GroupReference } from '../../../src/domain/pilgrimGroups';
import { useGroupMembers } from '../../../src/hooks/useGroupHousing';
import { useRoomingList } from '../../../src/hooks/useRoomingList';
import { useFormatters } from '../../../src/i18n/useFormatters';

export default function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const { groupName, flightId, arrivalDate } = useLocalSearchParams<GroupReference>();
  const group = { groupName, flightId, arrivalDate };
  const source = useGroupMembers(group);
  const roomingList = useRoomingList(groupName, group);
  const members = source.data;
  if (!members) return <PendingDataScreen title={groupName} source={source} />;

  const arrival = members[0]?.flightArrivalAt ?? arrivalDate;
  const housedCount = members.filter((member) => member.status === 'housed').length;
  const arrivedMembers = members.filter((member) => member.status !== 'expected');
  const hasArrived = arrivedMembers.length > 0;
  const isCheckedOut = hasArrived && arrivedMembers.every(({ status }) => status === 'checkedOut');

  function getSectionTitle({ status, hotelName, hotelCity }: Pilgrim): string {
    if (hotelCity) return joinDetails(hotelName, t(`housing.cityName.${hotelCity}`));
    return t(status === 'received' ? 'housing.segment.needsRoom' : `pilgrims.status.${status}`);
  }

  return (
    <AppScreen
      isScrollable={false}
      title={groupName}
      subtitle={joinDetails(
        members[0]?.flightCode,
        arrival && formatDate(arrival, 'shortDate'),
        members[0]?.guideName,
      )}
      source={source}
      actions={housedCount > 0 && <RoomingListButton list={roomingList} />}
      footer={hasArrived && <GroupActions group={group} members={members} />}
    >
      <DataList
        source={source}
        getItemKey={(member) => member.id}
        sections={{ getKey: getSectionTitle }}
        header={
          <SummaryCard
            title={t(isCheckedOut ? 'pilgrims.status.checkedOut' : 'housing.plan.withBed')}
            count={isCheckedOut ? arrivedMembers.length : housedCount}
            totalCount={members.length}
          />
        }
        empty={{ icon: 'people-outline', title: t('housing.group.noMembers') }}
        renderItem={({ id, fullName, gender, needsWheelchair, roomNumber }) => (
          <ListItem
            title={fullName}
            subtitle={joinDetails(
              t(`pilgrims.gender.${gender}`),
              needsWheelchair && t('pilgrims.wheelchair'),
            )}
            trailing={
              roomNumber !== null && (
                <StatusIndicator
                  icon="bed"
                  tone="primary"
                  label={t('housing.roomTitle', { number: roomNumber })}
                />
              )
            }
            onPress={() => router.navigate(`/pilgrims/${id}`)}
          />
        )}
      />
    </AppScreen>
  );
}
