import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPossibleMatch } from '../../../api/generated/api';
import type { FileImport } from '../../../hooks/useImport';
import { findMatchAnswer } from '../../../services/import/importRequest';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { QuestionSetting } from './QuestionSetting';

interface PossibleMatchSettingProps {
  fileImport: FileImport;
  matches: ImportPossibleMatch[];
}

/** Asks whether a new row is an absent pilgrim of the same name with a corrected number. */
export function PossibleMatchSetting({
  fileImport: { settings, updateSettings },
  matches,
}: PossibleMatchSettingProps): ReactNode {
  const { t } = useTranslation();
  const options = (['same', 'different'] as const).map((value) => ({
    value,
    label: t(`imports.match.${value}`),
  }));

  function answerMatches(answeredMatches: ImportPossibleMatch[], isSamePerson: boolean): void {
    const answers = answeredMatches.map(({ rowNumber, pilgrimId }) => ({
      rowNumber,
      pilgrimId,
      isSamePerson,
    }));
    const otherAnswers = settings.matchAnswers.filter(
      (other) => !answers.some(({ rowNumber }) => rowNumber === other.rowNumber),
    );
    updateSettings({ matchAnswers: [...otherAnswers, ...answers] });
  }

  function renderQuestion(match: ImportPossibleMatch): ReactElement {
    const { fullName, rowNumber, oldIdentifier, newIdentifier } = match;
    const isSamePerson = findMatchAnswer(settings, match);
    const answer = isSamePerson ? 'same' : 'different';
    return (
      <SurfaceCard style={layout.column}>
        <View>
          <AppText variant="bodyBold">{fullName}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('imports.match.numbers', { rowNumber, oldIdentifier, newIdentifier })}
          </AppText>
        </View>
        <SegmentedControl
          options={options}
          value={isSamePerson === undefined ? null : answer}
          onChange={(value) => answerMatches([match], value === 'same')}
        />
      </SurfaceCard>
    );
  }

  return (
    <QuestionSetting
      label={t('imports.match.title')}
      hint={t('imports.match.hint')}
      questions={matches}
      isAnswered={(match) => findMatchAnswer(settings, match) !== undefined}
      renderQuestion={renderQuestion}
      bulkAction={{
        label: t('imports.match.allSame'),
        onPress: () => answerMatches(matches, true),
      }}
    />
  );
}
