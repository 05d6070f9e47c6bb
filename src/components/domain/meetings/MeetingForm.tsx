import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  endsAfterStart,
  hasParticipantBesidesOrganizer,
} from '../../../../server/src/rules/meetingRules';
import { MINUTE_MS } from '../../../../server/src/rules/operationalDay';
import type { MeetingDetail } from '../../../api/generated/api';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useSaveMeeting } from '../../../hooks/useMeetings';
import { useCurrentStaff } from '../../../hooks/useSession';
import type { Option } from '../../ui/OptionSheet';
import { DateTimeField } from '../forms/DateTimeField';
import { FormField } from '../forms/FormField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { ParticipantsField } from './ParticipantsField';

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

/** Edits `meeting`, or schedules a meeting without one. */
export function MeetingForm({ meeting }: { meeting?: MeetingDetail }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const saveMeeting = useSaveMeeting(meeting?.id);
  const staffId = useCurrentStaff()?.id;
  const organizerId = meeting?.organizerId ?? staffId;
  const timesSchema = z.object({
    startAt: rules.requireChoice<Date>(),
    endAt: rules.requireChoice<Date>(),
  });
  const form = useAppForm({
    schema: timesSchema
      .extend({
        title: rules.requiredName,
        place: rules.optionalText,
        participantIds: z
          .custom<Option[]>()
          .transform((options) => options.map((option) => option.value))
          .refine(
            (ids) => hasParticipantBesidesOrganizer(ids, organizerId),
            t('meetings.participantRequired'),
          ),
      })
      .refine(endsAfterStart, {
        path: ['endAt'],
        message: t('meetings.endBeforeStart'),
        when: ({ value }) => timesSchema.safeParse(value).success,
      })
      .transform(({ startAt, endAt, ...fields }) => ({
        ...fields,
        startAt: startAt.toISOString(),
        endAt: endAt.toISOString(),
      })),
    defaultValues: {
      title: meeting?.title ?? '',
      startAt: meeting ? new Date(meeting.startAt) : null,
      endAt: meeting ? new Date(meeting.endAt) : null,
      place: meeting?.place ?? '',
      participantIds:
        meeting?.participants.map(({ id, name }) => ({ value: id, label: name })) ?? [],
    },
    onSubmit: saveMeeting,
  });
  const startAt = useWatch({ control: form.control, name: 'startAt' });
  return (
    <FormScreen form={form} title={t(meeting ? 'meetings.edit' : 'meetings.create')}>
      <FormTextField
        form={form}
        name="title"
        label={t('meetings.field.title')}
        returnKeyType="done"
      />
      <FormField form={form} name="startAt">
        {(field) => <DateTimeField {...field} label={t('meetings.field.startAt')} />}
      </FormField>
      <FormField form={form} name="endAt">
        {(field) => (
          <DateTimeField
            {...field}
            label={t('meetings.field.endAt')}
            initialValue={startAt && new Date(startAt.getTime() + DEFAULT_DURATION_MS)}
          />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="place"
        icon="location-outline"
        label={t('meetings.field.place')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormField form={form} name="participantIds">
        {(field) => <ParticipantsField {...field} />}
      </FormField>
    </FormScreen>
  );
}
