import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../../../src/components/domain/forms/FormScreen';
import { FormTextField } from '../../../../src/components/domain/forms/FormTextField';
import { useAppForm } from '../../../../src/hooks/useAppForm';
import { useFieldRules } from '../../../../src/hooks/useFieldRules';
import { useCommentOnTask, useTask } from '../../../../src/hooks/useTasks';

export default function TaskCommentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const rules = useFieldRules();
  const task = useTask(id).data;
  const commentOnTask = useCommentOnTask(id);
  const form = useAppForm({
    schema: z.object({ comment: rules.requiredText }),
    defaultValues: { comment: '' },
    onSubmit: commentOnTask,
  });
  return (
    <FormScreen
      form={form}
      title={t('tasks.comment')}
      subtitle={task?.title}
      submitLabel={t('tasks.postComment')}
    >
      <FormTextField
        form={form}
        name="comment"
        label={t('tasks.field.comment')}
        hint={t('tasks.commentHint')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
