import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastOptions } from './Toast';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

interface ToastHostState {
  toast: ToastOptions | null;
  topHostId: string | undefined;
  setHostIds: Dispatch<SetStateAction<string[]>>;
  hideToast: () => void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
const ToastHostContext = createContext<ToastHostState | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const controls = useMemo<ToastControls>(
    () => ({ showToast: options => setToast({ ...options }), hideToast: () => setToast(null) }),
    []
  );
  const { hideToast } = controls;
  const topHostId = hostIds[hostIds.length - 1];
  const hostState = useMemo(
    () => ({ toast, topHostId, setHostIds, hideToast }),
    [toast, topHostId, hideToast]
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. ')
    );
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  return (
    <ToastControlsContext value={controls}>
      <ToastHostContext value={hostState}>{children}</ToastHostContext>
      {toast && topHostId === undefined && (
        <Toast {...toast} isInModal={false} onDismiss={hideToast} />
      )}
    </ToastControlsContext>
  );
}

/** A modal covers the root view, so the topmost modal renders the toast. */
export function ModalToastHost() {
  const hostId = useId();
  const state = useContext(ToastHostContext);
  const setHostIds = state?.setHostIds;

  useEffect(() => {
    setHostIds?.(ids => [...ids, hostId]);
    return () => setHostIds?.(ids => ids.filter(id => id !== hostId));
  }, [hostId, setHostIds]);

  if (!state?.toast || state.topHostId !== hostId) return null;
  return <Toast {...state.toast} isInModal onDismiss={state.hideToast} />;
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) {
    throw new Error('ToastControlsContext is null: call useToast inside ToastProvider');
  }
  return controls;
}
