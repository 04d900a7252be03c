import { useServices } from '../contexts/ServicesContext';
import { useStore } from './useStore';

/** Anything but `online` means that the screen shows what was cached. */
export const useConnection = () => useStore(useServices().connection.state);
