import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { ListItem } from '../../../src/components/ui/ListItem';
import { RowGroup } from '../../../src/components/ui/RowGroup';

export default function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('admin.title')}>
      <RowGroup>
        <ListItem
          icon="people-outline"
          title={t('admin.pilgrims')}
          onPress={() => router.navigate('/admin/pilgrims')}
        />
      </RowGroup>
    </AppScreen>
  );
}
