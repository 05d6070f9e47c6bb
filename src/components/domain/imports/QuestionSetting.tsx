import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { layout } from '../../../theme/layout';
import { AppButton, type ButtonAction } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ModalSheet } from '../../ui/ModalSheet';
import { SettingRow } from './SettingRow';

interface QuestionSettingProps<TQuestion> {
  label: string;
  hint: string;
  questions: TQuestion[];
  isAnswered: (question: TQuestion) => boolean;
  renderQuestion: (question: TQuestion) => ReactElement;
  /** Answers every question at once. */
  bulkAction?: ButtonAction;
}

/** A setting that counts the answered questions of one kind, and lists them all in a sheet. */
export function QuestionSetting<TQuestion>({
  label,
  hint,
  questions,
  isAnswered,
  renderQuestion,
  bulkAction,
}: QuestionSettingProps<TQuestion>): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingRow
      label={label}
      value={t('imports.answeredCount', {
        answeredCount: questions.filter(isAnswered).length,
        totalCount: questions.length,
      })}
      renderSheet={(sheetProps) => (
        <ModalSheet {...sheetProps} isScrollable={false}>
          <FlatList
            data={questions}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.column}
            ListHeaderComponent={
              <AppText variant="caption" color="textMuted">
                {hint}
              </AppText>
            }
            renderItem={({ item }) => renderQuestion(item)}
          />
          {bulkAction && questions.length > 1 && <AppButton variant="secondary" {...bulkAction} />}
          <AppButton label={t('common.done')} onPress={sheetProps.onClose} />
        </ModalSheet>
      )}
    />
  );
}
