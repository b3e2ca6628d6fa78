import { isToday } from 'date-fns/isToday';

import type { Session } from '../session';
import { USAGE_QUERY_KEY, type Usage } from '../subscription';
import { pendingPhotosValue } from './pendingPhotos';

/** The cached quota less the queued photos, or null if the usage has never loaded. */
export function countRemainingPhotos({ queryClient, values }: Session): number | null {
  const state = queryClient.getQueryState<Usage>(USAGE_QUERY_KEY);
  if (!state?.data) return null;
  const usedCount = isToday(state.dataUpdatedAt) ? state.data.photosToday : 0;
  const queuedCount = values.get(pendingPhotosValue).filter(photo => !photo.error).length;
  return Math.max(state.data.photoLimit - usedCount - queuedCount, 0);
}
