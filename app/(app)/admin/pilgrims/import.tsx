import type { ReactNode } from 'react';
import { ImportScreen } from '../../../../src/components/domain/imports/ImportScreen';

export default function ImportPilgrimsScreen(): ReactNode {
  return <ImportScreen kind="pilgrims" />;
}
