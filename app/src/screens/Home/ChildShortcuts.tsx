import { memo } from 'react';
import { ShortcutRow } from '../../components/Shortcut';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import { CallShortcuts } from './CallShortcuts';
import { FollowShortcut } from './FollowShortcut';
import { MessageShortcut } from './MessageShortcut';

/** The quick actions on the chosen child. */
export const ChildShortcuts = memo(function ChildShortcuts({
  child,
}: {
  child: Child;
}) {
  const seesLocation = useMay(child.familyId, 'seeLocation');
  return (
    <ShortcutRow>
      <CallShortcuts child={child} />
      <MessageShortcut child={child} />
      {seesLocation && <FollowShortcut child={child} />}
    </ShortcutRow>
  );
});
