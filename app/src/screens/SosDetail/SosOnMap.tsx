import { SECOND } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPage } from '../../components/map/MapPage';
import { Notice } from '../../components/Notice';
import { useIsCramped } from '../../components/useIsCramped';
import { useNow } from '../../hooks/useNow';
import { useSightings } from '../../hooks/useSos';
import { useLastPosition, type ChildFace } from '../../hooks/useWatches';
import type { KnownAlert } from '../../services/api/alerts';
import { EmergencyServices } from './EmergencyServices';
import { SosActions } from './SosActions';
import { SosAnswer } from './SosAnswer';
import { SosHeader } from './SosHeader';
import { SosMap } from './SosMap';
import { SosPlace } from './SosPlace';

export function SosOnMap({
  sos,
  child,
}: {
  sos: KnownAlert;
  child: ChildFace;
}) {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const lastPosition = useLastPosition(child);
  const sightings = useSightings(sos, lastPosition, now);
  const latest = sightings.at(-1);
  const [tiles, setTiles] = useState<'loaded' | 'failed'>();
  // In large text, the place would push Call and Acknowledge off the screen.
  const actionsLead = useIsCramped();
  const answerLeads = actionsLead && !!sos.acknowledgedAt;
  const actions = <SosActions sos={sos} />;
  const answer = <SosAnswer sos={sos} now={now} />;

  return (
    <MapPage
      child={child}
      header={<SosHeader sos={sos} now={now} />}
      map={covered =>
        latest && (
          <SosMap
            child={child}
            origin={sos.lastKnown ? null : sos.position}
            sightings={sightings}
            latest={latest}
            now={now}
            covered={covered}
            onTiles={setTiles}
          />
        )
      }
    >
      {answerLeads && answer}
      {actionsLead && actions}
      {tiles === 'failed' && (
        <Notice tone="warning" icon="map" message={t('sos.tilesFailed')} />
      )}
      <SosPlace sos={sos} latest={latest} now={now} />
      {!answerLeads && answer}
      {!actionsLead && actions}
      <EmergencyServices name={sos.childName} latest={latest} now={now} />
    </MapPage>
  );
}
