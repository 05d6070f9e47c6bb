import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Scan } from '../../../services/reception/scanSession';
import { ListItem } from '../../ui/ListItem';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { useScanPresentation } from './useScanPresentation';

export function ScanListItem({ scan }: { scan: Scan }): ReactNode {
  const { status, title, detail, pilgrim } = useScanPresentation(scan);
  return (
    <ListItem
      title={title}
      subtitle={detail}
      trailing={<StatusIndicator {...status} />}
      onPress={pilgrim && (() => router.navigate(`/pilgrims/${pilgrim.id}`))}
    />
  );
}
