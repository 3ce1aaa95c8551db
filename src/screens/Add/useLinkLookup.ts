import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../state/appContext';

export interface LinkLookup {
  isLookingUp: boolean;
  errorCode: ErrorCode | null;
  /** Supersedes the lookup in flight, and opens Preview on success. */
  startLookup(url: string): void;
  /** Aborts the lookup in flight and clears the error. */
  cancelLookup(): void;
}

export function useLinkLookup(): LinkLookup {
  const { lookupClient } = useServices();
  const navigation = useAppNavigation();
  const abortController = useRef<AbortController | null>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ url, signal }: { url: string; signal: AbortSignal }) =>
      lookupClient.lookup(url, { signal }),
  });

  function cancelLookup(): void {
    abortController.current?.abort();
    reset();
  }

  function startLookup(url: string): void {
    cancelLookup();
    abortController.current = new AbortController();
    mutate(
      { url, signal: abortController.current.signal },
      { onSuccess: clip => navigation.navigate('Preview', { clip }) },
    );
  }

  return {
    isLookingUp: isPending,
    errorCode: error && getErrorCode(error),
    startLookup,
    cancelLookup,
  };
}
