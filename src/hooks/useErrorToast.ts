import { useCallback } from 'react';
import { useToast } from '../contexts/ToastContext';
import { getUserMessage } from '../domain/errors';

/** Returns a function that shows the cause of `error` if it is known, else `defaultMessage`. */
export function useErrorToast() {
  const { showToast } = useToast();
  return useCallback(
    (error: unknown, defaultMessage: string) =>
      showToast({ type: 'error', message: getUserMessage(error, defaultMessage) }),
    [showToast],
  );
}
