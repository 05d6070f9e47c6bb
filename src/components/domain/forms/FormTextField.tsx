import type { ReactNode } from 'react';
import { Controller, type FieldPathByValue, type FieldValues, type Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import type { FormBinding } from './FormField';

interface FormTextFieldProps<TValues extends FieldValues, TOutput>
  extends TextFieldProps, FormBinding<TValues, TOutput, FieldPathByValue<TValues, string>> {
  /** The field that the return key moves to. */
  nextField?: Path<TValues>;
}

export function FormTextField<TValues extends FieldValues, TOutput>({
  form,
  name,
  nextField,
  ...textFieldProps
}: FormTextFieldProps<TValues, TOutput>): ReactNode {
  const returnKeyProps: TextInputProps = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : {};
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...returnKeyProps}
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
