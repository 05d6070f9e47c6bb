import type { ReactNode } from 'react';
import { GuideForm } from '../../../../src/components/domain/admin/GuideForm';
import { RecordLoader } from '../../../../src/components/domain/admin/RecordLoader';

export default function EditGuideScreen(): ReactNode {
  return (
    <RecordLoader resource="guides" requestRecord={(api, id) => api.getGuide(id)}>
      {(guide) => <GuideForm guide={guide} />}
    </RecordLoader>
  );
}
