import { Fragment, useState } from 'react';
import { MapPage } from '../../components/map/MapPage';
import { useOpenSos } from '../../hooks/useAlerts';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import { useWatchNow } from '../../hooks/useWatchNow';
import { ChildShortcuts } from './ChildShortcuts';
import { ChildStatus } from './ChildStatus';
import { HomeMap } from './HomeMap';
import { Newcomers } from './Newcomers';
import { PushNotice } from './PushNotice';
import { SetUpSteps } from './SetUpSteps';
import { TopBar } from './TopBar';
import { UnmappedNotice } from './UnmappedNotice';

export function ChildOnMap({ child }: { child: Child }) {
  const watch = useWatchNow(child);
  const { position, fresh } = watch;
  const manages = useMay(child.familyId, 'manage');
  const inSos = useOpenSos().some(sos => sos.watchId === child.id);
  const [tiles, setTiles] = useState<'loaded' | 'failed'>();

  return (
    <MapPage
      child={child}
      header={<TopBar familyId={child.familyId} />}
      map={covered =>
        position && (
          <HomeMap
            {...{ child, position, fresh, inSos, covered }}
            onTiles={setTiles}
          />
        )
      }
    >
      <Fragment key={child.id}>
        <ChildStatus
          child={child}
          watch={watch}
          notice={!inSos && <PushNotice />}
        />
        <ChildShortcuts child={child} />
        {/* In an SOS, no notice may push Call out of sight. */}
        {inSos && <PushNotice />}
        {tiles === 'failed' && position && (
          <UnmappedNotice position={position} />
        )}
        {manages && <Newcomers child={child} />}
        <SetUpSteps child={child} />
      </Fragment>
    </MapPage>
  );
}
