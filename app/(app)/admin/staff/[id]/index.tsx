import type { ReactNode } from 'react';
import { RecordLoader } from '../../../../../src/components/domain/admin/RecordLoader';
import { StaffForm } from '../../../../../src/components/domain/admin/StaffForm';

export default function EditStaffScreen(): ReactNode {
  return (
    <RecordLoader resource="staff" requestRecord={(api, id) => api.getStaff(id)}>
      {(member) => <StaffForm member={member} />}
    </RecordLoader>
  );
}
