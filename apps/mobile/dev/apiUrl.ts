/** The development API runs on the same host as Metro. */
export function buildApiUrl(metroUrl: string): string {
  return `http://${new URL(metroUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;
}
