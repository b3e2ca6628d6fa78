import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// One native subscription serves every animated component, including each row of a long list.
const listeners = new Set<() => void>();
let isReducedMotion = false;
let isSubscribed = false;

function setReducedMotion(isEnabled: boolean) {
  isReducedMotion = isEnabled;
  listeners.forEach(listener => listener());
}

function subscribeToSetting(listener: () => void) {
  if (!isSubscribed) {
    isSubscribed = true;
    AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isReducedMotion);
}
