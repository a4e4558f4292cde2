import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '../domain/progress';
import { useAppContext } from './useAppContext';

interface CancellableMutationOptions<Result, Variables> extends Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
> {
  mutationFn: (variables: Variables, progressOptions: ProgressOptions) => Promise<Result>;
}

export type CancellableMutation<Result, Variables> = UseMutationResult<Result, Error, Variables> & {
  /** `null` until the operation first reports progress. */
  progressFraction: number | null;
  cancel: () => void;
};

/** A mutation that reports progress. Unmounting cancels it. */
export function useCancellableMutation<Result, Variables = void>({
  mutationFn,
  ...mutationOptions
}: CancellableMutationOptions<Result, Variables>): CancellableMutation<Result, Variables> {
  const { diagnostics } = useAppContext();
  const controllerRef = useRef<AbortController | null>(null);
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation<Result, Error, Variables>({
    ...mutationOptions,
    mutationFn: (variables) => {
      controllerRef.current = new AbortController();
      setProgressFraction(null);
      const progressOptions = { signal: controllerRef.current.signal, onProgress: setProgressFraction };
      return diagnostics.measureDuration('long_operation', () => mutationFn(variables, progressOptions));
    },
  });
  return { ...mutation, progressFraction, cancel: () => controllerRef.current?.abort() };
}
