import { LIMITS } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { PendingView } from '../../components/states/PendingView';
import { useZones } from '../../hooks/useZones';
import type { FamilyScreenProps } from '../../navigation/types';
import { ZoneRow } from './ZoneRow';

export function ZonesScreen({ route, navigation }: FamilyScreenProps<'Zones'>) {
  const { t } = useTranslation();
  const { familyId } = route.params;
  const zones = useZones(familyId);
  const { records, editable } = zones;
  const count = { count: records.length, limit: LIMITS.zonesPerFamily };
  const open = (zoneId?: string) =>
    navigation.navigate('ZoneEditor', { familyId, zoneId });

  if (!zones.isLoaded) {
    return (
      <Page title={t('zones.title')}>
        <PendingView {...zones} />
      </Page>
    );
  }
  return (
    <Page
      title={t('zones.title')}
      footer={
        editable && (
          <Button
            icon="plus"
            label={t('zones.add')}
            disabledReason={zones.full ? t('errors.zone_limit') : undefined}
            onPress={open}
          />
        )
      }
    >
      {records.length === 0 ? (
        <EmptyView
          icon="shield"
          title={t('zones.empty')}
          message={t(editable ? 'zones.emptyHelp' : 'zones.readOnly')}
        />
      ) : (
        !editable && <Notice icon="lock" message={t('zones.readOnly')} />
      )}
      <ListGroup title={t('zones.count', count)}>
        {records.map(zone => (
          <ZoneRow
            key={zone.id}
            zone={zone}
            zones={zones}
            onOpen={() => open(zone.id)}
          />
        ))}
      </ListGroup>
    </Page>
  );
}
