import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  NATIONAL_ID_PATTERN,
  normalizeIdentifier,
  PASSPORT_NO_PATTERN,
} from '../../../../server/src/rules/identifiers';
import { MAX_CARD_CODE_LENGTH, MIN_YEAR } from '../../../../server/src/rules/limits';
import { getDayRange, getOperationalDate } from '../../../../server/src/rules/operationalDay';
import type { Gender, Pilgrim, PilgrimInput } from '../../../api/generated/api';
import { useSavePilgrim } from '../../../hooks/useAdminRecords';
import { useAppForm, type AppForm } from '../../../hooks/useAppForm';
import { useWorkingDate } from '../../../hooks/useDashboard';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useFormatters, type Formatters } from '../../../i18n/useFormatters';
import type { Option } from '../../ui/OptionSheet';

interface PilgrimFormValues {
  fullName: string;
  gender: Gender | null;
  nationality: string | null;
  birthYear: string;
  needsWheelchair: boolean;
  passportNo: string;
  nationalId: string;
  cardCode: string;
  flight: Option | null;
  arrivalDate: Date | null;
  groupName: string;
  familyCode: string;
  guide: Option | null;
}

function toFormValues(
  pilgrim: Partial<Pilgrim>,
  { formatDate, joinDetails }: Formatters,
): PilgrimFormValues {
  const { flightId, flightCode, flightArrivalAt, guideId, guideName } = pilgrim;
  return {
    fullName: pilgrim.fullName ?? '',
    gender: pilgrim.gender ?? null,
    nationality: pilgrim.nationality ?? null,
    birthYear: String(pilgrim.birthYear ?? ''),
    needsWheelchair: pilgrim.needsWheelchair ?? false,
    passportNo: pilgrim.passportNo ?? '',
    nationalId: pilgrim.nationalId ?? '',
    cardCode: pilgrim.cardCode ?? '',
    flight:
      flightId && flightArrivalAt
        ? {
            value: flightId,
            label: joinDetails(flightCode, formatDate(flightArrivalAt, 'shortDate')),
          }
        : null,
    arrivalDate: pilgrim.arrivalDate ? getDayRange(pilgrim.arrivalDate).start : null,
    groupName: pilgrim.groupName ?? '',
    familyCode: pilgrim.familyCode ?? '',
    guide: guideId && guideName ? { value: guideId, label: guideName } : null,
  };
}

export function usePilgrimForm(
  pilgrim: Pilgrim | undefined,
): AppForm<PilgrimFormValues, PilgrimInput> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const rules = useFieldRules();
  const savePilgrim = useSavePilgrim(pilgrim?.id);
  const currentYear = Number(useWorkingDate().slice(0, 4));
  const identifierRule = z.string().overwrite(normalizeIdentifier);
  // A schema of its own, because an object's refinement is skipped while another field has an error.
  const documentsSchema = z
    .object({
      passportNo: rules.allowEmpty(
        identifierRule.regex(PASSPORT_NO_PATTERN, t('pilgrims.format.passportNo')),
      ),
      nationalId: rules.allowEmpty(
        identifierRule.regex(NATIONAL_ID_PATTERN, t('pilgrims.format.nationalId')),
      ),
      cardCode: rules.allowEmpty(
        identifierRule.max(
          MAX_CARD_CODE_LENGTH,
          t('errors.field.tooLong', { max: MAX_CARD_CODE_LENGTH }),
        ),
      ),
    })
    .refine(({ passportNo, nationalId, cardCode }) => passportNo ?? nationalId ?? cardCode, {
      path: ['passportNo'],
      message: t('admin.pilgrims.identifierRequired'),
    });
  const schema = z
    .object({
      fullName: rules.requiredName,
      gender: rules.requireChoice<Gender>(),
      nationality: rules.requireChoice<string>(),
      birthYear: rules.allowEmpty(rules.requireInteger(MIN_YEAR, currentYear)),
      needsWheelchair: z.boolean(),
      flight: rules.optionalRecordId,
      arrivalDate: z.date().transform(getOperationalDate).nullable(),
      groupName: rules.optionalName,
      familyCode: rules.optionalName,
      guide: rules.optionalRecordId,
    })
    .and(documentsSchema)
    .transform(({ flight, guide, ...fields }): PilgrimInput => ({
      ...fields,
      flightId: flight,
      guideId: guide,
    }));
  return useAppForm<PilgrimFormValues, PilgrimInput>({
    schema,
    defaultValues: toFormValues(pilgrim ?? {}, formatters),
    onSubmit: savePilgrim,
  });
}
