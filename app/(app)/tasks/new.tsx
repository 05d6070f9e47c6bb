import type { ReactNode } from 'react';
import { RoleGate } from '../../../src/components/domain/common/RoleGate';
import { TaskForm } from '../../../src/components/domain/tasks/TaskForm';

export default function NewTaskScreen(): ReactNode {
  return (
    <RoleGate role="lead">
      <TaskForm />
    </RoleGate>
  );
}
