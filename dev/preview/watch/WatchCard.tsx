import { useCallback } from 'react';
import type {
  PanelRequest,
  PanelWatch,
  WatchAction,
} from '../../demo/panel-protocol';
import { Card } from '../kit/Card';
import { CONTROLS } from './controls';
import { SkipAhead } from './SkipAhead';
import styles from './WatchCard.module.css';
import { WatchFace } from './WatchFace';

interface Props {
  watch: PanelWatch;
  send: (request: PanelRequest) => void;
}

function linkState({ connected, backlog }: PanelWatch['radio']) {
  if (connected) return 'Connected';
  return backlog > 0 ? `Not connected · ${backlog} to send` : 'Not connected';
}

export function WatchCard({ watch, send }: Props) {
  const { imei, wearer } = watch;
  const act = useCallback(
    (action: WatchAction) => send({ imei, action }),
    [send, imei],
  );

  return (
    <Card
      icon="watch"
      title={wearer ? `${wearer}’s watch` : 'Spare watch'}
      note={linkState(watch.radio)}
    >
      <div className={styles.layout}>
        <div className={styles.strap}>
          <WatchFace watch={watch} act={act} />
        </div>
        <div className={styles.controls}>
          {CONTROLS.map((Control, index) => (
            <Control key={index} watch={watch} act={act} />
          ))}
        </div>
      </div>
      {watch.pairing.paired && <SkipAhead watch={watch} send={send} />}
    </Card>
  );
}
