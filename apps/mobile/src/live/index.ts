import { useEffect } from 'react';

import { useIsOnline, useSession, type Feature } from '../session';
import { openLiveConnection } from './liveConnection';

function LiveUpdates() {
  const session = useSession();
  const isOnline = useIsOnline();
  useEffect(() => (isOnline ? openLiveConnection(session) : undefined), [isOnline, session]);
  return null;
}

export const liveFeature: Feature = { SessionEffects: LiveUpdates };
