import type { ReactNode } from 'react';
import { PilgrimForm } from '../../../../src/components/domain/admin/PilgrimForm';
import { RecordLoader } from '../../../../src/components/domain/admin/RecordLoader';

export default function EditPilgrimScreen(): ReactNode {
  return (
    <RecordLoader resource="pilgrims" requestRecord={(api, id) => api.getPilgrim(id)}>
      {(pilgrim) => <PilgrimForm pilgrim={pilgrim} />}
    </RecordLoader>
  );
}
