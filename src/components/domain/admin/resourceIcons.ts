import type { AdminResource } from '../../../hooks/useAdminRecords';
import type { IconName } from '../../ui/AppIcon';

export const RESOURCE_ICONS: Record<AdminResource, IconName> = {
  flights: 'airplane-outline',
  pilgrims: 'people-outline',
  hotels: 'business-outline',
  rooms: 'bed-outline',
  staff: 'id-card-outline',
  teams: 'people-circle-outline',
  guides: 'flag-outline',
};
