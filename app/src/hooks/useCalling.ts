import { allowsCall, CALL_MEDIA, type CallMedia } from '@mitaine/contract';
import { useSwitchboard } from '../contexts/CallContext';
import { useMay } from './useMembership';
import type { Child } from './useWatches';
import { useMyContact } from './useWatchLists';

/** How the user may call this child, if at all. */
export function useCalling(child: Pick<Child, 'id' | 'familyId'>) {
  const switchboard = useSwitchboard();
  const { contact, isLoaded } = useMyContact(child);
  const isAdmin = useMay(child.familyId, 'manage');
  return {
    /** Voice first. */
    allowed: CALL_MEDIA.filter(media => allowsCall(contact, media)),
    canAddSelf: isAdmin && isLoaded && !contact,
    dial: (media: CallMedia) => switchboard.dial(child.id, media),
  };
}
