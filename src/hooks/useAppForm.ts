import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormSetValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiRequestError } from '../api/errors';
import type { ErrorCode } from '../api/generated/api';
import { pickChangedFields } from '../domain/changedFields';
import { useErrorMessages } from './useErrorMessages';

const serverFieldErrorsSchema = z.array(z.object({ field: z.string() })).catch([]);

interface AppFormOptions<TValues extends FieldValues, TOutput> {
  schema: z.ZodType<TOutput, TValues>;
  defaultValues: NoInfer<DefaultValues<TValues>>;
  /** An update sends only `changes`, so that it keeps what others saved while the form was open. */
  onSubmit: (values: TOutput, changes: NoInfer<Partial<TOutput>>) => Promise<unknown>;
  /** Shows these server errors beside a field instead of above the button. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, NoInfer<Path<TValues>>>>;
}

export interface AppForm<TValues extends FieldValues, TOutput = unknown> {
  control: Control<TValues, unknown, TOutput>;
  setFocus: (name: Path<TValues>) => void;
  setValue: UseFormSetValue<TValues>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** A failure that belongs to no field, or a pointer to the fields that have errors. */
  errorMessage: string | undefined;
  /** Validates and submits, keeping the input on failure. Resolves to whether it was saved. */
  submit: () => Promise<boolean>;
}

export function useAppForm<TValues extends FieldValues, TOutput>(
  options: AppFormOptions<TValues, TOutput>,
): AppForm<TValues, TOutput> {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const form = useForm<TValues, unknown, TOutput>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
  });
  const [initialValues] = useState(() => options.schema.safeParse(options.defaultValues).data);
  const { errors, isDirty, isSubmitting } = form.formState;

  function isFormField(name: string): name is Path<TValues> {
    return name in form.getValues();
  }

  function showSubmitError(error: unknown): void {
    const apiError = error instanceof ApiRequestError ? error : undefined;
    const invalidFields = serverFieldErrorsSchema
      .parse(apiError?.details.fields)
      .map(({ field }) => field)
      .filter(isFormField);
    for (const field of invalidFields) form.setError(field, { message: t('errors.field.invalid') });
    if (invalidFields.length > 0) return;
    const field = apiError && options.fieldsByErrorCode?.[apiError.code];
    form.setError(field ?? 'root', { message: describeError(error) });
  }

  async function submit(): Promise<boolean> {
    if (isSubmitting) return false;
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      try {
        await options.onSubmit(values, pickChangedFields(values, initialValues));
        isSaved = true;
      } catch (error) {
        showSubmitError(error);
      }
    })();
    return isSaved;
  }

  const fieldErrorMessage = Object.keys(errors).length > 0 ? t('errors.checkFields') : undefined;
  const { control, setFocus, setValue } = form;
  return {
    control,
    setFocus,
    setValue,
    isDirty,
    isSubmitting,
    submit,
    errorMessage: errors.root?.message ?? fieldErrorMessage,
  };
}
