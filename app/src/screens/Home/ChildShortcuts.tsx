import { ShortcutRow } from '../../components/Shortcut';
import { MessageShortcut } from './MessageShortcut';

/** The quick actions on the chosen child. */
export function ChildShortcuts() {
  return (
    <ShortcutRow>
      <MessageShortcut />
    </ShortcutRow>
  );
}
