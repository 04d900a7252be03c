import { useFocusEffect } from '@react-navigation/native';
import {
  QueryObserver,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

/**
 * Asks only while its screen is in front, and anew each time that it is.
 * A second observer does the asking, so coming and going renders nothing.
 */
export function useQueryInFront<Data>(options: UseQueryOptions<Data>) {
  const client = useQueryClient();
  const asking = { ...options, staleTime: 0 };
  const [asker] = useState(() => new QueryObserver(client, asking));
  useEffect(() => asker.setOptions(asking));
  useFocusEffect(
    useCallback(() => {
      let stopAsking: (() => void) | undefined;
      // Any sooner, a quick answer would hold up the screen's first frame.
      const frame = requestAnimationFrame(() => {
        stopAsking = asker.subscribe(() => undefined);
      });
      return () => {
        cancelAnimationFrame(frame);
        stopAsking?.();
      };
    }, [asker]),
  );
  return useQuery({ ...options, enabled: false });
}
