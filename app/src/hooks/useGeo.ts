import type { LatLng } from '@mitaine/contract';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { TIMING } from '../config/timing';
import { useServices } from '../contexts/ServicesContext';
import {
  fetchSurroundings,
  searchPlaces,
  spellPoint,
} from '../services/api/geo';
import { MEMORY_ONLY } from '../services/cache/serverCache';

/** Searches once typing pauses, and keeps the last results in view meanwhile. */
export function usePlaceSearch(typed: string, around?: LatLng) {
  const { http } = useServices();
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setQ(typed), TIMING.typingPauseMs);
    return () => clearTimeout(pause);
  }, [typed]);

  // To the kilometre, so that a child who is walking starts no new search.
  const near = around && spellPoint(around, 2);
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['geo', 'search', q, near],
    queryFn: () => searchPlaces(http, q, near),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** What a point is near. Undefined until that is known: never what an earlier point was near. */
export function useSurroundings(point?: LatLng) {
  const { http } = useServices();
  const at = point && spellPoint(point, 5);
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['geo', 'reverse', at],
    queryFn: at ? () => fetchSurroundings(http, at) : skipToken,
    gcTime: 0,
  }).data;
}
