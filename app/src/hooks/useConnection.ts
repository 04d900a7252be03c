import { useServices } from '../contexts/ServicesContext';
import type { ConnectionState } from '../services/connection';
import { useStore } from './useStore';

/** Anything but `online` means that the screen shows what was cached. */
export function useConnection(): ConnectionState {
  const { connection, session } = useServices();
  const state = useStore(connection.state);
  // Signed out, nothing is cached, and each form tells of its own failure.
  return useStore(session) ? state : 'online';
}
