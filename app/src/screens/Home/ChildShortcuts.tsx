import { ShortcutRow } from '../../components/Shortcut';
import { CallShortcuts } from './CallShortcuts';
import { MessageShortcut } from './MessageShortcut';

/** The quick actions on the chosen child. */
export function ChildShortcuts() {
  return (
    <ShortcutRow>
      <CallShortcuts />
      <MessageShortcut />
    </ShortcutRow>
  );
}
