import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import type { CandidateResult } from '../../../services/reception/classifyInput';
import { AppText } from '../../ui/AppText';
import { ModalSheet } from '../../ui/ModalSheet';
import { RowGroup } from '../../ui/RowGroup';
import { PilgrimListItem } from '../pilgrims/PilgrimListItem';

interface CandidateSheetProps {
  candidates: CandidateResult;
  onSelect: (pilgrim: Pilgrim) => void;
  onClose: () => void;
}

export function CandidateSheet({
  candidates: { pilgrims, boardingPass },
  onSelect,
  onClose,
}: CandidateSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('reception.choosePilgrim')} onClose={onClose}>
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
    </ModalSheet>
  );
}
