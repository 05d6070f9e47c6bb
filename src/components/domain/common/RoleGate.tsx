import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../../api/generated/api';
import { useHasRole } from '../../../hooks/useSession';
import { EmptyPlaceholder } from '../../ui/EmptyPlaceholder';
import { AppScreen } from './AppScreen';

/** Shows a screen only to staff with at least `role`; a deep link can lead anyone here. */
export function RoleGate({
  role,
  children,
}: PropsWithChildren<{ role: Exclude<Role, 'supervisor'> }>): ReactNode {
  const { t } = useTranslation();
  if (useHasRole(role)) return children;
  return (
    <AppScreen title={t('errors.notPermitted')}>
      <EmptyPlaceholder
        icon="lock-closed-outline"
        tone="neutral"
        title={t(`errors.roleRequired.${role}`)}
        message={t('errors.roleRequiredHint')}
      />
    </AppScreen>
  );
}
