import type { ReactNode } from 'react';
import { PasswordResetForm } from '../../../../../src/components/domain/admin/PasswordResetForm';
import { RecordLoader } from '../../../../../src/components/domain/admin/RecordLoader';

export default function ResetPasswordScreen(): ReactNode {
  return (
    <RecordLoader resource="staff" requestRecord={(api, id) => api.getStaff(id)}>
      {(member) => <PasswordResetForm member={member} />}
    </RecordLoader>
  );
}
