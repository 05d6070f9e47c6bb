import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Team } from '../../../api/generated/api';
import { useSaveTeam } from '../../../hooks/useAdminRecords';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { FormTextField } from '../forms/FormTextField';
import { AdminFormScreen } from './AdminFormScreen';

export function TeamForm({ team }: { team?: Team }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const saveTeam = useSaveTeam(team?.id);
  const form = useAppForm({
    schema: z.object({ name: rules.requiredName }),
    defaultValues: { name: team?.name ?? '' },
    onSubmit: saveTeam,
  });
  return (
    <AdminFormScreen resource="teams" form={form} record={team}>
      <FormTextField
        form={form}
        name="name"
        label={t('admin.name')}
        hint={t('admin.teams.membersHint')}
      />
    </AdminFormScreen>
  );
}
