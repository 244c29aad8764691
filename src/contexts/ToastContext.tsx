import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  message: string;
  type?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Replaces the visible toast. */
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

const ToastControlsContext = createContext<ToastControls | null>(null);
const VisibleToastContext = createContext<ToastContent | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return;
    const isPlainSuccess = !toast.action && (toast.type ?? 'success') === 'success';
    const timer = setTimeout(
      controls.hideToast,
      isPlainSuccess ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}

export function useVisibleToast(): ToastContent | null {
  return useContext(VisibleToastContext);
}
