import { constraints } from '../../api';

const { photoLimit, transactionLimit } = constraints.Usage;

/** The advertised limits, generated from the server's. `useUsage` reports the user's own. */
export const TIER_LIMITS = {
  free: { dailyPhotoCount: photoLimit.minimum, transactionCount: transactionLimit.maximum },
  premium: { dailyPhotoCount: photoLimit.maximum },
};
