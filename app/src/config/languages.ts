import type { Language } from '@mitaine/contract';

/** Each is named in itself, so that someone lost in the other can find it. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];
