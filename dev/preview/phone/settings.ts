import { useEffect, useState } from 'react';
import { DEFAULT_SETTINGS, SETTINGS_KEY, type PhoneSettings } from './protocol';

export function readSettings(): PhoneSettings {
  const stored = localStorage.getItem(SETTINGS_KEY) ?? '{}';
  return {
    ...DEFAULT_SETTINGS,
    ...(JSON.parse(stored) as Partial<PhoneSettings>),
  };
}

export function writeSettings(changes: Partial<PhoneSettings>) {
  const changed = { ...readSettings(), ...changes };
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(changed));
  return changed;
}

/** The settings, kept in step between the page and the phone in its frame. */
export function useSettings() {
  const [settings, setSettings] = useState(readSettings);

  useEffect(() => {
    const reread = () => setSettings(readSettings());
    addEventListener('storage', reread);
    return () => removeEventListener('storage', reread);
  }, []);

  function change(changes: Partial<PhoneSettings>) {
    setSettings(writeSettings(changes));
  }

  return { settings, change };
}
