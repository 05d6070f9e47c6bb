import type { ReactNode } from 'react';
import { ScreenStack } from '../../../src/components/domain/app/ScreenStack';
import { RoleGate } from '../../../src/components/domain/common/RoleGate';

export default function AdminLayout(): ReactNode {
  return (
    <RoleGate role="admin">
      <ScreenStack />
    </RoleGate>
  );
}
