import { useDestination } from '../contexts/DestinationContext';

/** Whether an invitation's link is waiting for someone to sign in. */
export const useIsInvited = () =>
  useDestination().destination?.screen === 'Invitation';
