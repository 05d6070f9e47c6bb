import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabDefinition } from '../../../src/components/domain/app/TabBar';
import { countDelayedTasks } from '../../../src/domain/tasks';
import { useUnreadCount } from '../../../src/hooks/useNotifications';
import { useCachedTasks } from '../../../src/hooks/useTasks';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const delayedCount = countDelayedTasks(useCachedTasks().data ?? []);
  const unreadCount = useUnreadCount();
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: t('dashboard.title'), icon: 'grid-outline', selectedIcon: 'grid' },
    {
      routeName: 'receive',
      label: t('reception.title'),
      icon: 'scan-outline',
      selectedIcon: 'scan',
    },
    {
      routeName: 'tasks',
      label: t('tasks.title'),
      icon: 'checkbox-outline',
      selectedIcon: 'checkbox',
      badgeCount: delayedCount,
    },
    {
      routeName: 'meetings',
      label: t('meetings.title'),
      icon: 'calendar-outline',
      selectedIcon: 'calendar',
    },
    {
      routeName: 'more',
      label: t('settings.more'),
      icon: 'ellipsis-horizontal-circle-outline',
      selectedIcon: 'ellipsis-horizontal-circle',
      badgeCount: unreadCount,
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
