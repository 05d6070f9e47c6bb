import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileImport } from '../../../hooks/useImport';
import { useRunAction } from '../../../hooks/useRunAction';
import { countIssueRows, findMatchAnswer } from '../../../services/import/importRequest';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { useShowToast } from '../../ui/Toast';
import { navigateBack } from '../common/navigation';

interface ImportFooterProps {
  fileImport: FileImport;
  /** Called before the screen closes. */
  onSaved: () => void;
}

export function ImportFooter({ fileImport, onSaved }: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const navigation = useNavigation();
  const { kind, settings, source, activity, uploadProgress, saveImport } = fileImport;
  const { createdCount = 0, updatedCount = 0, errors = [], preview } = source.data ?? {};
  const saveCount = createdCount + updatedCount;
  const hasUnansweredMatch = !!preview?.possibleMatches.some(
    (match) => findMatchAnswer(settings, match) === undefined,
  );

  function describeState(): string {
    if (activity) return t(`imports.activity.${activity}`);
    if (hasUnansweredMatch) return t('imports.answerMatchesFirst');
    if (errors.length > 0) return t('imports.skippedRows', { count: countIssueRows(errors) });
    return t(saveCount > 0 ? 'imports.notSavedYet' : 'imports.upToDate');
  }

  async function saveAndLeave(): Promise<void> {
    const result = await saveImport();
    showToast(
      t('imports.saved', { createdCount: result.createdCount, updatedCount: result.updatedCount }),
    );
    // The admin may have left during a long save.
    if (!navigation.isFocused()) return;
    onSaved();
    navigateBack();
  }

  return (
    <>
      {activity && <ProgressBar progress={uploadProgress} />}
      <AppText
        aria-live="polite"
        variant={hasUnansweredMatch ? 'captionBold' : 'caption'}
        color={hasUnansweredMatch ? 'warning' : 'textMuted'}
        align="center"
      >
        {describeState()}
      </AppText>
      <AppButton
        label={saveCount > 0 ? t(`imports.${kind}.save`, { count: saveCount }) : t('common.save')}
        isDisabled={activity === 'checking' || hasUnansweredMatch || saveCount === 0}
        onPress={() => runAction(saveAndLeave)}
      />
    </>
  );
}
