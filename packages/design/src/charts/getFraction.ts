/** Returns `value / maximum` clamped to [0, 1], and 0 when `maximum` is not positive. */
export function getFraction(value: number, maximum: number): number {
  return maximum > 0 ? Math.min(Math.max(value / maximum, 0), 1) : 0;
}
