import type {
  AlarmDto,
  ClassScheduleDto,
  ContactDto,
  DaysOffDto,
  FamilySubject,
  WatchContact,
  WatchItem,
} from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { WatchRef } from '../services/api/watches';
import { listQuery, watchCollection } from '../services/collection';
import { useCollection } from './useCollection';

const useWatchList = <Dto extends object>(
  watch: WatchRef,
  subject: FamilySubject,
) =>
  useCollection<WatchItem & Required<Dto>, Dto>(
    watchCollection(watch, subject),
  );

export function useContacts(watch: WatchRef) {
  const list = useWatchList<ContactDto>(watch, 'contacts');
  return { ...list, kept: list.records.filter(contact => !contact.removing) };
}

export const useClassSchedules = (watch: WatchRef) =>
  useWatchList<ClassScheduleDto>(watch, 'class-schedules');

export const useDaysOff = (watch: WatchRef) =>
  useWatchList<DaysOffDto>(watch, 'days-off');

export const useAlarms = (watch: WatchRef) =>
  useWatchList<AlarmDto>(watch, 'alarms');

/** The user's own contact on this watch. One that still waits in the outbox gives no right yet. */
export function useMyContact(watch: WatchRef) {
  const { me } = useAccount();
  const query = useQuery(
    listQuery<WatchContact>(
      useServices().http,
      watchCollection(watch, 'contacts'),
    ),
  );
  return {
    contact: query.data?.find(({ userId }) => userId === me.id),
    isLoaded: query.data !== undefined,
    isFetched: query.isFetched,
  };
}
