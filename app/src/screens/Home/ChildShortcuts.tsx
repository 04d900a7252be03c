import { may } from '@mitaine/contract';
import { memo } from 'react';
import { ShortcutRow } from '../../components/Shortcut';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { CallShortcuts } from './CallShortcuts';
import { FollowShortcut } from './FollowShortcut';
import { MessageShortcut } from './MessageShortcut';

/** The quick actions on the chosen child. */
export const ChildShortcuts = memo(function ChildShortcuts() {
  const { watch, membership } = useChosenChild();
  return (
    <ShortcutRow>
      <CallShortcuts />
      <MessageShortcut />
      {watch && may(membership, 'seeLocation') && (
        <FollowShortcut child={watch} />
      )}
    </ShortcutRow>
  );
});
