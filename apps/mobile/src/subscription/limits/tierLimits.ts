/** The advertised limits. The server enforces them, and `useUsage` reports the user's own. */
export const TIER_LIMITS = {
  free: { dailyPhotoCount: 1, transactionCount: 1000 },
  premium: { dailyPhotoCount: 15 },
};
