import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { Http } from '../services/api/client';
import { isPassing, type Failure } from '../services/api/failure';
import { newId } from '../services/ids';

/**
 * A write that must not wait in the outbox, nor look done before the server
 * answers. With no connection it fails as `offline`. `write` is given an
 * idempotency key, which stays the same when a lost attempt is made again.
 */
export function useOnlineWrite<Input, Answer>(
  write: (http: Http, input: Input, idempotencyKey: string) => Promise<Answer>,
  onSuccess?: (answer: Answer, input: Input) => unknown,
) {
  const { http } = useServices();
  const unanswered = useRef<{ hash: string; key: string }>(null);

  return useMutation<Answer, Failure, Input>({
    mutationFn(input) {
      const hash = hashKey([input]);
      if (unanswered.current?.hash !== hash) {
        unanswered.current = { hash, key: newId() };
      }
      return write(http, input, unanswered.current.key);
    },
    onSuccess,
    onSettled(_answer, error) {
      if (!error || !isPassing(error)) unanswered.current = null;
    },
  });
}
