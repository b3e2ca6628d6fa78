import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';

import { createTiming, useAnimatedValue } from '../motion/animation';
import { useReducedMotion } from '../motion/useReducedMotion';
import { motion } from '../theme/tokens';

export const IsInModalContext = createContext(false);

// iOS ignores a modal that is presented while a sibling is still on screen, so an opening modal
// waits for every closing one.
const pendingOpenCallbacks = new Set<() => void>();
let closingCount = 0;

function registerClosingModal() {
  closingCount += 1;
  return () => {
    closingCount -= 1;
    if (closingCount === 0) pendingOpenCallbacks.forEach(openModal => openModal());
  };
}

function scheduleOpen(openModal: () => void) {
  if (closingCount === 0) openModal();
  else pendingOpenCallbacks.add(openModal);
  return () => {
    pendingOpenCallbacks.delete(openModal);
  };
}

/** Keeps a modal mounted until its exit animation ends. `progress` is 0 when hidden, 1 when shown. */
export function usePresence(visible: boolean) {
  const [isMounted, setIsMounted] = useState(false);
  const progress = useAnimatedValue(0);
  // When both close together, iOS must dismiss a nested modal before its parent.
  const exitDuration = useContext(IsInModalContext) ? motion.duration.fast : motion.duration.base;
  const enterDuration = useReducedMotion() ? motion.duration.fast : motion.duration.slow;
  const isClosing = isMounted && !visible;

  useLayoutEffect(() => (isClosing ? registerClosingModal() : undefined), [isClosing]);
  useEffect(() => (visible ? scheduleOpen(() => setIsMounted(true)) : undefined), [visible]);

  useEffect(() => {
    if (!isMounted) return undefined;
    const animation = visible
      ? createTiming(progress, 1, enterDuration)
      : createTiming(progress, 0, exitDuration);
    let isCurrent = true;
    animation.start(() => {
      if (isCurrent && !visible) setIsMounted(false);
    });
    return () => {
      isCurrent = false;
      animation.stop();
    };
  }, [enterDuration, exitDuration, isMounted, progress, visible]);

  return { isMounted, progress };
}
