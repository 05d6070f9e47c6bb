import type { ReactNode } from 'react';
import { TeamForm } from '../../../../src/components/domain/admin/TeamForm';

export default function NewTeamScreen(): ReactNode {
  return <TeamForm />;
}
