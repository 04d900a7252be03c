import { allowsCall, CALL_MEDIA, type CallMedia } from '@mitaine/contract';
import { useSwitchboard } from '../contexts/CallContext';
import { useMay } from './useMembership';
import type { Child } from './useWatches';
import { useMyContact } from './useWatchLists';

/**
 * How the user may call this child, if at all. When the contacts fail to load, or an SOS
 * cannot wait for them, a voice call is offered: the server refuses one that is not allowed.
 */
export function useCalling(
  child: Pick<Child, 'id' | 'familyId'>,
  { isUrgent = false } = {},
) {
  const switchboard = useSwitchboard();
  const { contact, isLoaded, isFetched } = useMyContact(child);
  const isAdmin = useMay(child.familyId, 'manage');
  const isUnchecked = !isLoaded && (isFetched || isUrgent);
  return {
    /** Voice first. */
    allowed: CALL_MEDIA.filter(media =>
      isUnchecked ? media === 'voice' : allowsCall(contact, media),
    ),
    canAddSelf: isAdmin && isLoaded && !contact,
    dial: (media: CallMedia) => switchboard.dial(child.id, media),
  };
}
