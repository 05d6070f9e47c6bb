import type { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '../adapters/deviceServices';
import type { Api } from '../api/client';
import type { RecordStore } from '../persistence/recordStore';
import type { AppStores } from '../stores/appStores';
import type { ServerClock } from './offline/serverClock';

/** What `createAppServices` hands to each service. */
export interface ServiceDependencies {
  api: Api;
  clock: ServerClock;
  device: DeviceServices;
  queryClient: QueryClient;
  records: RecordStore;
  stores: AppStores;
}
