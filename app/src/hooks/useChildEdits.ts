import type { Watch, WatchChangesDto } from '@mitaine/contract';
import { useSession } from '../contexts/SessionContext';
import type { LocalFile } from '../device/parts';
import * as api from '../services/api/watches';
import type { Edit } from '../services/outbox/edit';
import { useCollectionEdits } from './useCollection';
import { watchesOf, type Child } from './useWatches';

export function useChildEdits(child: Child) {
  const { outbox } = useSession();
  const { update } = useCollectionEdits<Watch, WatchChangesDto>(
    watchesOf(child.familyId),
  );
  return {
    update: (changes: WatchChangesDto) =>
      update(child.id, changes, child.childName),
    setPhoto: (file?: LocalFile) => outbox.add(photoEdit(child, file)),
  };
}

export const photoEdit = (child: Child, file?: LocalFile): Edit => ({
  label: child.childName,
  write: file ? api.putPhoto(child, file) : api.deletePhoto(child),
  effect: {
    kind: 'update',
    queryKey: watchesOf(child.familyId).queryKey,
    recordId: child.id,
    fields: { photoUrl: file?.uri ?? null },
  },
});
