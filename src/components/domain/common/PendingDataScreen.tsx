import type { ReactNode } from 'react';
import type { DataSource } from '../../../hooks/useApiQuery';
import { AppScreen } from './AppScreen';
import { PendingDataPlaceholder } from './PendingDataPlaceholder';

/** Stands in for a screen that cannot render before its record has loaded. */
export function PendingDataScreen({
  title,
  source,
}: {
  title: string;
  source: DataSource<unknown>;
}): ReactNode {
  return (
    <AppScreen title={title}>
      <PendingDataPlaceholder source={source} />
    </AppScreen>
  );
}
