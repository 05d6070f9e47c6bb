import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TASK_KINDS, TASK_PRIORITIES } from '../../../../server/src/rules/enums';
import type { Task, TaskKind } from '../../../api/generated/api';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useSaveTask } from '../../../hooks/useTasks';
import type { Option } from '../../ui/OptionSheet';
import { SegmentedField } from '../../ui/SegmentedField';
import { SelectField } from '../../ui/SelectField';
import { useStaffOptions } from '../common/recordOptions';
import { DateTimeField } from '../forms/DateTimeField';
import { FormField } from '../forms/FormField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { RecordField } from '../forms/RecordField';

/** Edits `task`, or creates a task without one. */
export function TaskForm({ task }: { task?: Task }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const saveTask = useSaveTask(task?.id);
  const form = useAppForm({
    schema: z.object({
      title: rules.requiredName,
      kind: rules.requireChoice<TaskKind>(),
      assigneeId: rules.requireChoice<Option>().transform((option) => option.value),
      dueAt: rules.requireChoice<Date>().transform((date) => date.toISOString()),
      priority: z.enum(TASK_PRIORITIES),
      description: rules.optionalText,
    }),
    defaultValues: {
      title: task?.title ?? '',
      kind: task?.kind ?? null,
      assigneeId: task ? { value: task.assigneeId, label: task.assigneeName } : null,
      dueAt: task ? new Date(task.dueAt) : null,
      priority: task?.priority ?? 'normal',
      description: task?.description ?? '',
    },
    onSubmit: saveTask,
  });
  const kindOptions = TASK_KINDS.map((value) => ({ value, label: t(`tasks.kind.${value}`) }));
  const priorityOptions = TASK_PRIORITIES.map((value) => ({
    value,
    label: t(`tasks.priority.${value}`),
  }));
  return (
    <FormScreen form={form} title={t(task ? 'tasks.edit' : 'tasks.create')}>
      <FormTextField form={form} name="title" label={t('tasks.field.title')} returnKeyType="done" />
      <FormField form={form} name="kind">
        {(field) => <SelectField {...field} label={t('tasks.field.kind')} options={kindOptions} />}
      </FormField>
      <FormField form={form} name="assigneeId">
        {(field) => (
          <RecordField
            {...field}
            icon="person-outline"
            label={t('tasks.field.assignee')}
            useOptions={useStaffOptions}
          />
        )}
      </FormField>
      <FormField form={form} name="dueAt">
        {(field) => <DateTimeField {...field} label={t('tasks.field.dueAt')} />}
      </FormField>
      <FormField form={form} name="priority">
        {(field) => (
          <SegmentedField {...field} label={t('tasks.field.priority')} options={priorityOptions} />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="description"
        label={t('tasks.field.description')}
        multiline
      />
    </FormScreen>
  );
}
