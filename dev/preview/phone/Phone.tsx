import { App } from '@mitaine/app/App';
import { browserDevice } from '../device';
import { TextSize } from '../device/text';
import { FRAMED_PHONE_PATH } from './protocol';
import { SystemBars } from './SystemBars';

export function Phone() {
  return (
    <TextSize>
      <App device={browserDevice} serverUrl={location.origin} />
      {location.pathname === FRAMED_PHONE_PATH && <SystemBars />}
    </TextSize>
  );
}
