import type { ReactNode } from 'react';
import { StaffForm } from '../../../../src/components/domain/admin/StaffForm';

export default function NewStaffScreen(): ReactNode {
  return <StaffForm />;
}
