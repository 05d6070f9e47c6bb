import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetupStatus } from '../../../api/generated/api';
import { ListItem } from '../../ui/ListItem';
import { RowGroup } from '../../ui/RowGroup';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { SummaryCard } from '../../ui/SummaryCard';

const STEPS = [
  { key: 'hasFlights', resource: 'flights' },
  { key: 'hasPilgrims', resource: 'pilgrims' },
  { key: 'hasRooms', resource: 'hotels' },
  { key: 'hasStaff', resource: 'staff' },
] as const;

/** The steps of a new season in order. Renders nothing once all are done. */
export function SetupSteps({ status }: { status: SetupStatus }): ReactNode {
  const { t } = useTranslation();
  const nextStep = STEPS.find(({ key }) => !status[key]);
  if (!nextStep) return null;

  function renderIndicator(step: (typeof STEPS)[number]): ReactNode {
    if (status[step.key])
      return <StatusIndicator icon="checkmark-circle" tone="success" label={t('common.done')} />;
    return (
      step === nextStep && (
        <StatusIndicator icon="ellipse-outline" tone="primary" label={t('admin.setup.next')} />
      )
    );
  }

  return (
    <>
      <SummaryCard
        title={t('admin.setup.title')}
        count={STEPS.filter(({ key }) => status[key]).length}
        totalCount={STEPS.length}
      />
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListItem
            key={step.key}
            title={`${index + 1}. ${t(`admin.setup.${step.key}`)}`}
            trailing={renderIndicator(step)}
            hasChevron
            onPress={() => router.navigate(`/admin/${step.resource}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
