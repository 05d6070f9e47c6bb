import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabDefinition } from '../../../src/components/domain/app/TabBar';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: t('dashboard.title'), icon: 'grid-outline', selectedIcon: 'grid' },
    {
      routeName: 'receive',
      label: t('reception.title'),
      icon: 'scan-outline',
      selectedIcon: 'scan',
    },
    {
      routeName: 'more',
      label: t('settings.more'),
      icon: 'ellipsis-horizontal-circle-outline',
      selectedIcon: 'ellipsis-horizontal-circle',
    },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
