import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import type { ScanQuestion } from '../../../services/reception/scanSession';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ButtonRow } from '../../ui/ButtonRow';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { CandidateList } from './CandidateList';
import { ScanBanner } from './ScanBanner';

interface ScanQuestionCardProps {
  question: ScanQuestion;
  onAnswer: (pilgrim: Pilgrim | null) => void;
}

/** A card rather than a sheet, so that the camera and a hardware scanner keep working meanwhile. */
export function ScanQuestionCard({ question, onAnswer }: ScanQuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const skipButton = (
    <AppButton
      isCompact
      variant="secondary"
      label={t('reception.skip')}
      onPress={() => onAnswer(null)}
    />
  );
  if (question.kind === 'candidates') {
    return (
      <SurfaceCard isSelected>
        <AppText role="heading" aria-live="polite" variant="heading" color="primary">
          {t('reception.choosePilgrim')}
        </AppText>
        <CandidateList candidates={question} onSelect={onAnswer} />
        {skipButton}
      </SurfaceCard>
    );
  }
  return (
    <ScanBanner outcome={question}>
      <ButtonRow>
        <AppButton
          isCompact
          label={t('reception.receiveAnyway')}
          onPress={() => onAnswer(question.pilgrim)}
        />
        {skipButton}
      </ButtonRow>
    </ScanBanner>
  );
}
