import { isUsable, type LatLng } from '@mitaine/contract';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TIMING } from '../config/timing';
import { useServices } from '../contexts/ServicesContext';
import type { Sighting } from '../services/api/alerts';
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

/** What a fix is near, once that is known: never what an earlier one was near. */
export function useSurroundings(fix?: Sighting) {
  const { t } = useTranslation();
  const { http } = useServices();
  const at = fix && spellPoint(fix, 5);
  const { data, isFetched } = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['geo', 'reverse', at],
    queryFn: at ? () => fetchSurroundings(http, at) : skipToken,
    gcTime: 0,
  });
  // A rough fix would send the family to a door that the child is nowhere near.
  const address = fix && isUsable(fix) && data?.address;
  return {
    near: address ? t('geo.near', { address }) : undefined,
    locality: data?.locality,
    isPending: !isFetched,
  };
}
