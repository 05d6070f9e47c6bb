import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import type { AppForm } from '../../../hooks/useAppForm';

export interface FormBinding<TValues extends FieldValues, TOutput, TName extends Path<TValues>> {
  form: AppForm<TValues, TOutput>;
  name: TName;
}

interface BoundField<TValue> {
  value: TValue;
  onChange: (value: TValue) => void;
  error: string | undefined;
}

interface FormFieldProps<
  TValues extends FieldValues,
  TOutput,
  TName extends Path<TValues>,
> extends FormBinding<TValues, TOutput, TName> {
  /** Spread `field` onto a `SelectField`, `RecordField`, `DateTimeField` or `SegmentedField`. */
  children: (field: BoundField<PathValue<TValues, TName>>) => ReactNode;
}

export function FormField<TValues extends FieldValues, TOutput, TName extends Path<TValues>>({
  form,
  name,
  children,
}: FormFieldProps<TValues, TOutput, TName>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}
