import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { failureCodeOf } from '../../api/failure';
import { requestConsent } from '../consent/consent';
import type { Creation } from './creations';

export interface CreationState<Input> {
  /** Asks for consent first, if need be. */
  start: (input: Input) => void;
  retry: () => void;
  /** Cancels the request, or clears what came of it. */
  dismiss: () => void;
  input: Input | undefined;
  waiting: boolean;
  error: unknown;
  refusal: string | undefined;
}

/** A request that costs a creation. It is cancelled when its screen goes away. */
export function useCreation<Input>(
  create: (input: Input, signal: AbortSignal) => Promise<Creation>,
  onCreated: (id: string) => void | Promise<void>,
): CreationState<Input> {
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const { mutate, reset, variables, isPending, error, data } = useMutation({
    async mutationFn({ input, signal }: { input: Input; signal: AbortSignal }) {
      try {
        const creation = await create(input, signal);
        if ('refusal' in creation) return creation.refusal;
        if (!signal.aborted) await onCreated(creation.id);
        return undefined;
      } finally {
        if (running.current?.signal === signal) running.current = undefined;
      }
    },
  });

  async function start(input: Input): Promise<void> {
    if (!(await requestConsent()) || running.current) return;
    running.current = new AbortController();
    mutate({ input, signal: running.current.signal });
  }

  return {
    start: (input) => void start(input),
    retry: () => variables && void start(variables.input),
    dismiss() {
      running.current?.abort();
      running.current = undefined;
      reset();
    },
    input: variables?.input,
    waiting: isPending,
    error: error && failureCodeOf(error) !== 'cancelled' ? error : undefined,
    refusal: data,
  };
}
