import { Fragment, useState } from 'react';
import { MapPage } from '../../components/map/MapPage';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import { useWatchNow } from '../../hooks/useWatchNow';
import { ChildShortcuts } from './ChildShortcuts';
import { ChildStatus } from './ChildStatus';
import { HomeMap } from './HomeMap';
import { HomeNotices } from './HomeNotices';
import { Newcomers } from './Newcomers';
import { SetUpSteps } from './SetUpSteps';
import { TopBar } from './TopBar';

export function ChildOnMap({ child }: { child: Child }) {
  const watch = useWatchNow(child);
  const { position, fresh } = watch;
  const manages = useMay(child.familyId, 'manage');
  const [tiles, setTiles] = useState<'loaded' | 'failed'>();

  return (
    <MapPage
      child={child}
      header={<TopBar familyId={child.familyId} />}
      map={covered =>
        position && (
          <HomeMap
            {...{ child, position, fresh, covered }}
            onTiles={setTiles}
          />
        )
      }
    >
      <Fragment key={child.id}>
        <ChildStatus
          child={child}
          watch={watch}
          notices={
            <HomeNotices unmapped={tiles === 'failed' ? position : null} />
          }
        />
        <ChildShortcuts child={child} />
        {manages && <Newcomers child={child} />}
        <SetUpSteps child={child} />
      </Fragment>
    </MapPage>
  );
}
