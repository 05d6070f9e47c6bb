import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RESOURCE_ICONS } from '../../../src/components/domain/admin/resourceIcons';
import { SetupSteps } from '../../../src/components/domain/admin/SetupSteps';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { ListItem } from '../../../src/components/ui/ListItem';
import { RowGroup } from '../../../src/components/ui/RowGroup';
import { SectionTitle } from '../../../src/components/ui/SectionTitle';
import { useSetupStatus } from '../../../src/hooks/useAdminRecords';

const SECTIONS = [
  { titleKey: 'admin.seasonData', resources: ['flights', 'pilgrims', 'hotels'] },
  { titleKey: 'admin.people', resources: ['staff', 'teams', 'guides'] },
] as const;

export default function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const setupStatus = useSetupStatus();
  return (
    <AppScreen title={t('admin.title')} source={setupStatus}>
      {setupStatus.data && <SetupSteps status={setupStatus.data} />}
      {SECTIONS.map(({ titleKey, resources }) => (
        <Fragment key={titleKey}>
          <SectionTitle title={t(titleKey)} />
          <RowGroup>
            {resources.map((resource) => (
              <ListItem
                key={resource}
                icon={RESOURCE_ICONS[resource]}
                title={t(`admin.${resource}.title`)}
                subtitle={t(`admin.${resource}.hint`)}
                onPress={() => router.navigate(`/admin/${resource}`)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </AppScreen>
  );
}
