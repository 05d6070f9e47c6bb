import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppForm } from '../../../hooks/useAppForm';
import { spacing } from '../../../theme/tokens';
import { AppButton } from '../../ui/AppButton';
import { InlineAlert } from '../../ui/InlineAlert';
import { useShowToast } from '../../ui/Toast';
import { AppScreen, type AppScreenProps } from '../common/AppScreen';
import type { RecordDeletion } from '../common/DeleteDialog';
import { navigateBack } from '../common/navigation';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { DeleteRecordButton } from './DeleteRecordButton';

interface FormScreenProps<TValues extends FieldValues, TOutput> extends Omit<
  AppScreenProps,
  'footer'
> {
  form: AppForm<TValues, TOutput>;
  submitLabel?: string;
  successMessage?: string;
  /** Navigates away after a save; back by default. */
  onSaved?: () => void;
  /** Adds a Delete button after the fields. */
  deletion?: RecordDeletion;
}

/** A form with its pinned submit button, a toast after saving, and a question before discarding edits. */
export function FormScreen<TValues extends FieldValues, TOutput>({
  form,
  submitLabel,
  successMessage,
  onSaved = navigateBack,
  deletion,
  children,
  ...screenProps
}: FormScreenProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { discardDialog, releaseGuard } = useDiscardGuard(form.isDirty);

  function leaveScreen(navigate: () => void): void {
    releaseGuard();
    navigate();
  }

  async function submitAndLeave(): Promise<void> {
    if (!(await form.submit())) return;
    showToast(successMessage ?? t('common.saved'));
    leaveScreen(onSaved);
  }

  return (
    <AppScreen
      {...screenProps}
      footer={
        <>
          {!!form.errorMessage && <InlineAlert tone="danger" title={form.errorMessage} />}
          <AppButton label={submitLabel ?? t('common.save')} onPress={submitAndLeave} />
        </>
      }
    >
      <View style={styles.fields}>
        {children}
        {deletion && (
          <DeleteRecordButton {...deletion} onDeleted={() => leaveScreen(deletion.onDeleted)} />
        )}
      </View>
      {discardDialog}
    </AppScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.gutter } });
