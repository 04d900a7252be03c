import { ShortcutRow } from '../../components/Shortcut';

/** The quick actions on the chosen child. The row takes no room while it has none. */
export function ChildShortcuts() {
  return <ShortcutRow />;
}
