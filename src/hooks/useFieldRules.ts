import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../server/src/rules/limits';
import { normalizeText } from '../../server/src/rules/text';

interface FieldRules {
  /** A name or title. */
  requiredName: z.ZodString;
  optionalName: z.ZodString;
  requiredText: z.ZodString;
  optionalText: z.ZodString;
  newPassword: z.ZodString;
  /** For a picker field, whose value is null until the user has chosen. */
  requireChoice: <TValue>() => z.ZodType<TValue, TValue | null>;
  requireInteger: (min: number, max: number) => z.ZodType<number, string>;
  /** Turns blank text into null, and checks other text against `rule`. */
  allowEmpty: <TOutput>(rule: z.ZodType<TOutput, string>) => z.ZodType<TOutput | null, string>;
  /** For a `DateTimeField`; gives an ISO 8601 timestamp. */
  optionalTimestamp: z.ZodType<string | null, Date | null>;
  /** For a `RecordField`; gives the chosen record's id. */
  optionalRecordId: z.ZodType<string | null, { value: string; label: string } | null>;
}

/** Form validation with translated messages, on the limits that the server enforces. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const limitLength = (max: number): z.ZodString =>
    z.string().trim().max(max, t('errors.field.tooLong', { max }));
  const requiredMessage = t('errors.field.required');
  const passwordMessage = t('auth.passwordLength', {
    min: MIN_PASSWORD_LENGTH,
    max: MAX_PASSWORD_LENGTH,
  });
  return {
    requiredName: limitLength(MAX_NAME_LENGTH).min(1, requiredMessage),
    optionalName: limitLength(MAX_NAME_LENGTH),
    requiredText: limitLength(MAX_TEXT_LENGTH).min(1, requiredMessage),
    optionalText: limitLength(MAX_TEXT_LENGTH),
    newPassword: z
      .string()
      .min(MIN_PASSWORD_LENGTH, passwordMessage)
      .max(MAX_PASSWORD_LENGTH, passwordMessage),
    requireChoice: <TValue>(): z.ZodType<TValue, TValue | null> =>
      z.custom<TValue>((value) => value !== null, t('errors.field.choiceRequired')),
    requireInteger: (min, max) =>
      z
        .string()
        .overwrite(normalizeText)
        .refine(
          (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
          t('errors.field.integerRange', { min, max }),
        )
        .transform(Number),
    allowEmpty: (rule) =>
      z
        .string()
        .transform((text) => normalizeText(text) || null)
        .pipe(rule.nullable()),
    optionalTimestamp: z
      .date()
      .transform((date) => date.toISOString())
      .nullable(),
    optionalRecordId: z
      .object({ value: z.string(), label: z.string() })
      .transform((option) => option.value)
      .nullable(),
  };
}
