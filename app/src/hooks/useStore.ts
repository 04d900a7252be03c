import { useSyncExternalStore } from 'react';
import type { Store } from '../services/store';

export const useStore = <T>(store: Store<T>) =>
  useSyncExternalStore(store.subscribe, store.get);
