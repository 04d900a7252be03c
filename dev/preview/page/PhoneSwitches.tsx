import { Card } from '../kit/Card';
import { Switch } from '../kit/Switch';
import type { PhoneSettings } from '../phone/protocol';
import { useSettings } from '../phone/settings';

const LABELS: Record<keyof PhoneSettings, string> = {
  cameraAllowed: 'Allow the camera',
  microphoneAllowed: 'Allow the microphone',
  tilesLoad: 'Map tiles load',
  notificationsAllowed: 'Allow notifications',
  sosOverridesSilence: 'SOS overrides silence',
  largeText: 'Text at 200%',
};

// Each host has its own storage, so each is a phone that keeps its own sign-in, cache and outbox.
const PHONE_NUMBER = Number(/^phone(\d+)\./.exec(location.hostname)?.[1] ?? 1);
const NEXT_PHONE = `//phone${PHONE_NUMBER + 1}.localhost:${location.port}/`;

export function PhoneSwitches() {
  const { settings, change } = useSettings();
  return (
    <Card
      icon="smartphone"
      title={`Phone ${PHONE_NUMBER}`}
      note={
        <a href={NEXT_PHONE} target="_blank" rel="noreferrer">
          Open another phone
        </a>
      }
    >
      {(Object.keys(LABELS) as (keyof PhoneSettings)[]).map(name => (
        <Switch
          key={name}
          label={LABELS[name]}
          on={settings[name]}
          onChange={on => change({ [name]: on })}
        />
      ))}
    </Card>
  );
}
