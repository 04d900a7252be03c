import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { ENTRIES_PER_PAGE, fetchActivity } from '../services/api/activity';
import { keys } from '../services/cache/keys';

export function useActivity(familyId: string) {
  const { http } = useServices();
  return useInfiniteQuery({
    queryKey: keys.subject(familyId, 'activity'),
    queryFn: ({ pageParam }) => fetchActivity(http, familyId, pageParam),
    initialPageParam: '',
    getNextPageParam: page => page[ENTRIES_PER_PAGE - 1]?.id,
    select: ({ pages }) => pages.flat(),
    refetchOnMount: 'always',
  });
}
