import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ISSUE_CATEGORIES } from '../../../../server/src/rules/enums';
import type { IssueCategory, Pilgrim } from '../../../../src/api/generated/api';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { FormField } from '../../../../src/components/domain/forms/FormField';
import { FormScreen } from '../../../../src/components/domain/forms/FormScreen';
import { FormTextField } from '../../../../src/components/domain/forms/FormTextField';
import { FieldFrame } from '../../../../src/components/ui/FieldFrame';
import { FilterChip } from '../../../../src/components/ui/FilterChip';
import { useAppForm } from '../../../../src/hooks/useAppForm';
import { useAppServices } from '../../../../src/hooks/useAppServices';
import { useFieldRules } from '../../../../src/hooks/useFieldRules';
import { usePilgrim } from '../../../../src/hooks/usePilgrims';
import { enqueueIssueReport } from '../../../../src/services/reception/enqueuePilgrimOps';
import { layout } from '../../../../src/theme/layout';

function IssueForm({ pilgrim }: { pilgrim: Pilgrim }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const services = useAppServices();
  const form = useAppForm({
    schema: z.object({ category: rules.requireChoice<IssueCategory>(), note: rules.requiredText }),
    defaultValues: { category: null, note: '' },
    onSubmit: (payload) => enqueueIssueReport(services, pilgrim, payload),
  });
  return (
    <FormScreen
      form={form}
      title={t('issues.report')}
      subtitle={pilgrim.fullName}
      submitLabel={t('issues.send')}
      successMessage={t('issues.reported')}
    >
      <FormField form={form} name="category">
        {({ value, onChange, error }) => (
          <FieldFrame label={t('issues.categoryLabel')} error={error}>
            <View style={layout.wrappingRow}>
              {ISSUE_CATEGORIES.map((category) => (
                <FilterChip
                  key={category}
                  label={t(`issues.category.${category}`)}
                  isSelected={category === value}
                  onPress={() => onChange(category)}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      </FormField>
      <FormTextField
        form={form}
        name="note"
        label={t('issues.note')}
        hint={t('issues.noteHint')}
        multiline
      />
    </FormScreen>
  );
}

export default function ReportIssueScreen(): ReactNode {
  const { t } = useTranslation();
  const source = usePilgrim(useLocalSearchParams<{ id: string }>().id);
  return source.data ? (
    <IssueForm pilgrim={source.data} />
  ) : (
    <PendingDataScreen title={t('issues.report')} source={source} />
  );
}
