import type { ReactNode } from 'react';
import { RoleGate } from '../../../src/components/domain/common/RoleGate';
import { MeetingForm } from '../../../src/components/domain/meetings/MeetingForm';

export default function NewMeetingScreen(): ReactNode {
  return (
    <RoleGate role="lead">
      <MeetingForm />
    </RoleGate>
  );
}
