import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ProgressOptions } from '../adapters/Archiver';

/** Runs `mutation` once at a time, with progress. Cancelling or unmounting aborts its signal. */
export function useProgress<Result>(mutation: UseMutationResult<Result, Error, ProgressOptions>) {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startOperation(onSuccess?: (result: Result) => void) {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setFraction(0);
    mutation.mutate(
      // Rounding limits an operation to a hundred renders.
      {
        signal: controller.signal,
        onProgress: value => setFraction(Math.round(value * 100) / 100),
      },
      { onSuccess: result => onSuccess?.(result), onSettled: () => (controllerRef.current = null) },
    );
  }

  /** Also clears the result of a finished operation. */
  function cancelOperation() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    mutation.reset();
  }

  const { data, error, isPending } = mutation;
  return { data, error, isPending, fraction, startOperation, cancelOperation };
}
