import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { destinationOf } from '../navigation/links';
import type { Destination } from '../navigation/types';
import { useDevice } from './DeviceContext';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

interface PendingDestination {
  /** Where a link asked to go. It waits here until someone is signed in. */
  destination: Destination | null;
  setDestination: (destination: Destination | null) => void;
}

const [DestinationContext, useDestination] =
  requiredContext<PendingDestination>('Destination');
export { useDestination };

export function DestinationProvider({ children }: PropsWithChildren) {
  const { links } = useDevice();
  const { invitation } = useServices();
  const [destination, setDestination] = useState<Destination | null>(() => {
    const token = invitation.restored;
    return token ? { screen: 'Invitation', params: { token } } : null;
  });

  useEffect(() => {
    if (destination?.screen === 'Invitation' && destination.params) {
      invitation.keep(destination.params.token);
    }
  }, [destination, invitation]);

  useEffect(() => {
    function follow(url: string | null) {
      const found = url && destinationOf(url);
      if (found) setDestination(found);
    }
    void links.initial().then(follow);
    return links.subscribe(follow);
  }, [links]);

  const pending = useMemo(
    () => ({ destination, setDestination }),
    [destination],
  );
  return <DestinationContext value={pending}>{children}</DestinationContext>;
}
