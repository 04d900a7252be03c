import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { fetchSupport } from '../services/api/accounts';
import { keys } from '../services/cache/keys';

export function useSupport() {
  const { http } = useServices();
  return useQuery({
    queryKey: keys.support,
    queryFn: () => fetchSupport(http),
  });
}
