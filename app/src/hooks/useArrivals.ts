import type { Arrival, ArrivalDto } from '@mitaine/contract';
import { useQueries } from '@tanstack/react-query';
import { useChosenChild } from '../contexts/ChosenChildContext';
import { useServices } from '../contexts/ServicesContext';
import type { WatchRef } from '../services/api/watches';
import { listQuery, watchCollection } from '../services/collection';
import { itemsFor, withEdits } from '../services/outbox/effects';
import { useCollection } from './useCollection';
import { useOutboxItems } from './useOutbox';
import { useZones } from './useZones';

const arrivalsOf = (watch: WatchRef) => watchCollection(watch, 'arrivals');

/** A watch's expected arrivals. `named` has them by time of day, less those of a deleted zone. */
export function useArrivals(watch: WatchRef) {
  const list = useCollection<Arrival, ArrivalDto>(arrivalsOf(watch));
  const zones = useZones(watch.familyId);
  const named = list.records
    .flatMap(arrival => {
      const zone = zones.find(arrival.zoneId);
      return zone ? { ...arrival, zoneName: zone.name } : [];
    })
    .sort((a, b) => a.time.localeCompare(b.time));
  return { list, zones, named };
}

/** The arrivals of all the user's children. `complete` is false while a list is unknown. */
export function useAllArrivals() {
  const { http } = useServices();
  const { watches } = useChosenChild();
  const edits = useOutboxItems();
  const queries = useQueries({
    queries: watches.map(watch => listQuery<Arrival>(http, arrivalsOf(watch))),
  });
  return {
    complete: queries.every(({ data }) => data),
    arrivals: watches.flatMap((watch, index) =>
      withEdits<Arrival>(
        queries[index]?.data ?? [],
        itemsFor(edits, arrivalsOf(watch).queryKey),
      ).map(arrival => ({ ...arrival, childName: watch.childName })),
    ),
  };
}
