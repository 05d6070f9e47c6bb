import type { ReactNode } from 'react';
import { GuideForm } from '../../../../src/components/domain/admin/GuideForm';

export default function NewGuideScreen(): ReactNode {
  return <GuideForm />;
}
