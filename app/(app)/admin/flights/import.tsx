import type { ReactNode } from 'react';
import { ImportScreen } from '../../../../src/components/domain/imports/ImportScreen';

export default function ImportFlightsScreen(): ReactNode {
  return <ImportScreen kind="flights" />;
}
