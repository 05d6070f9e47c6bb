import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import type { CandidateResult } from '../../../services/reception/classifyInput';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/RowGroup';
import { PilgrimListItem } from '../pilgrims/PilgrimListItem';

interface CandidateListProps {
  candidates: CandidateResult;
  onSelect: (pilgrim: Pilgrim) => void;
}

export function CandidateList({
  candidates: { pilgrims, boardingPass },
  onSelect,
}: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textMuted">
        {boardingPass
          ? t('reception.confirmPassName', { name: boardingPass.passengerName })
          : t('reception.severalMatches')}
      </AppText>
      <RowGroup>
        {pilgrims.map((pilgrim) => (
          <PilgrimListItem key={pilgrim.id} pilgrim={pilgrim} showsTrip onPress={onSelect} />
        ))}
      </RowGroup>
    </>
  );
}
