import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestTeamMembers } from '../../../hooks/useMeetings';
import { useRunAction } from '../../../hooks/useRunAction';
import { AppButton } from '../../ui/AppButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { FieldFrame } from '../../ui/FieldFrame';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import type { Option } from '../../ui/OptionSheet';
import { RowGroup } from '../../ui/RowGroup';
import { useDisclosure } from '../../ui/useDisclosure';
import { useStaffOptions, useTeamOptions } from '../common/recordOptions';
import { RecordSheet } from '../common/RecordSheet';

interface ParticipantsFieldProps {
  value: Option[];
  onChange: (participants: Option[]) => void;
  error: string | undefined;
}

/** Picks staff by name, or a whole team at once. */
export function ParticipantsField({
  value: participants,
  onChange,
  error,
}: ParticipantsFieldProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const requestTeamMembers = useRequestTeamMembers();
  const staffSheet = useDisclosure();
  const teamSheet = useDisclosure();
  const [isAddingTeam, setIsAddingTeam] = useState(false);
  const participantIds = participants.map((participant) => participant.value);

  function toggleParticipant(option: Option): void {
    onChange(
      participantIds.includes(option.value)
        ? participants.filter((participant) => participant.value !== option.value)
        : [...participants, option],
    );
  }

  async function addTeam(teamId: string): Promise<void> {
    setIsAddingTeam(true);
    const members = await requestTeamMembers(teamId).finally(() => setIsAddingTeam(false));
    const newMembers = members.filter((member) => !participantIds.includes(member.id));
    onChange([...participants, ...newMembers.map(({ id, name }) => ({ value: id, label: name }))]);
  }

  return (
    <>
      <FieldFrame
        label={t('meetings.field.participants')}
        error={error}
        hint={
          participants.length > 0
            ? t('meetings.participantCount', { count: participants.length })
            : undefined
        }
      >
        <ButtonRow>
          <AppButton
            variant="secondary"
            isCompact
            icon="person-add-outline"
            label={t('meetings.addPeople')}
            isDisabled={isAddingTeam}
            onPress={staffSheet.open}
          />
          <AppButton
            variant="secondary"
            isCompact
            icon="people-outline"
            label={t('meetings.addTeam')}
            isBusy={isAddingTeam}
            onPress={teamSheet.open}
          />
        </ButtonRow>
      </FieldFrame>
      <RowGroup>
        {participants.map((participant) => (
          <ListItem
            key={participant.value}
            leading={<IconTile icon="person" personName={participant.label} />}
            title={participant.label}
            trailing={
              !isAddingTeam && (
                <IconButton
                  variant="plain"
                  icon="close-circle"
                  label={t('meetings.removeParticipant', { name: participant.label })}
                  onPress={() => toggleParticipant(participant)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {staffSheet.isOpen && (
        <RecordSheet
          role="checkbox"
          title={t('meetings.addPeople')}
          useOptions={useStaffOptions}
          selectedIds={participantIds}
          onSelect={toggleParticipant}
          onClose={staffSheet.close}
        />
      )}
      {teamSheet.isOpen && (
        <RecordSheet
          title={t('meetings.addTeam')}
          useOptions={useTeamOptions}
          selectedIds={[]}
          onSelect={(team) => void runAction(() => addTeam(team.value))}
          onClose={teamSheet.close}
        />
      )}
    </>
  );
}
