import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useTeamOptions } from '../../../src/components/domain/common/recordOptions';
import { RoleGate } from '../../../src/components/domain/common/RoleGate';
import { FormField } from '../../../src/components/domain/forms/FormField';
import { FormScreen } from '../../../src/components/domain/forms/FormScreen';
import { FormTextField } from '../../../src/components/domain/forms/FormTextField';
import { RecordField } from '../../../src/components/domain/forms/RecordField';
import type { Option } from '../../../src/components/ui/OptionSheet';
import { useAppForm } from '../../../src/hooks/useAppForm';
import { useFieldRules } from '../../../src/hooks/useFieldRules';
import { useSendNotice } from '../../../src/hooks/useNotifications';

function NoticeForm(): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const sendNotice = useSendNotice();
  const form = useAppForm({
    schema: z.object({
      title: rules.requiredName,
      body: rules.requiredText,
      audienceTeamId: z.custom<Option | null>().transform((option) => option?.value),
    }),
    defaultValues: { title: '', body: '', audienceTeamId: null },
    onSubmit: sendNotice,
  });
  return (
    <FormScreen
      form={form}
      title={t('notifications.sendNotice')}
      submitLabel={t('notifications.send')}
      successMessage={t('notifications.sent')}
    >
      <FormField form={form} name="audienceTeamId">
        {(field) => (
          <RecordField
            {...field}
            icon="people-outline"
            label={t('notifications.field.audience')}
            placeholder={t('notifications.everyone')}
            hint={t('notifications.audienceHint')}
            useOptions={useTeamOptions}
            onClear={() => field.onChange(null)}
          />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="title"
        label={t('notifications.field.title')}
        nextField="body"
      />
      <FormTextField form={form} name="body" label={t('notifications.field.body')} multiline />
    </FormScreen>
  );
}

export default function SendNoticeScreen(): ReactNode {
  return (
    <RoleGate role="lead">
      <NoticeForm />
    </RoleGate>
  );
}
