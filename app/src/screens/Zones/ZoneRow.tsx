import type { Zone } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, type RowProps } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useIsCramped } from '../../components/useIsCramped';
import { useIsNarrow } from '../../components/useIsNarrow';
import { WaitingMark } from '../../components/WaitingMark';
import { useFormat } from '../../hooks/useFormat';
import { useZoneRemoval } from '../../hooks/useZoneRemoval';
import type { Zones } from '../../hooks/useZones';
import type { Shown } from '../../services/outbox/effects';
import { space } from '../../styles/theme';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  zone: Shown<Zone>;
  zones: Zones;
  onOpen: () => void;
}

function alertsOf({ enabled, notifyEnter, notifyExit }: Zone) {
  if (!enabled) return 'off';
  if (notifyEnter) return notifyExit ? 'both' : 'enter';
  return notifyExit ? 'exit' : 'none';
}

export function ZoneRow({ zone, zones, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const askToRemove = useZoneRemoval(zones);
  const separator = useIsNarrow() ? '\n' : ' · ';
  const facts = [
    format.distance(zone.radiusM),
    t(`zones.alerts.${alertsOf(zone)}`),
  ];
  const row: RowProps = {
    icon: zone.enabled ? 'shield' : 'shield-off',
    tint: zone.enabled ? 'sky' : 'slate',
    title: zone.name,
    detail: facts.join(separator),
    children: zone.waiting && (
      <View style={styles.mark}>
        <WaitingMark />
      </View>
    ),
  };
  if (!zones.editable) return <ListRow {...row} />;

  const remove = () => void askToRemove(zone);
  return (
    <SwipeToDelete onDelete={remove}>
      {swiping => (
        <View style={styles.row}>
          <View style={[styles.opener, !isCramped && styles.nearSwitch]}>
            <ListRow
              {...row}
              chevron={false}
              onPress={() => swiping || onOpen()}
              spokenAction={{
                label: t('zones.remove.action'),
                onPress: remove,
              }}
            />
          </View>
          <Toggle
            label={zone.name}
            checked={zone.enabled}
            onChange={enabled =>
              swiping || void zones.update(zone.id, { enabled }, zone.name)
            }
          />
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  mark: { marginTop: space.xs },
  opener: { flex: 1 },
  // The row's own padding would make too wide a gap.
  nearSwitch: { marginRight: -space.md },
});
