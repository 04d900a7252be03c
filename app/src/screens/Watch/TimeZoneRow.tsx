import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';
import { useChildEdits, type Child } from '../../hooks/useWatches';

/** From east to west. */
const CANADIAN_CITIES = [
  'St_Johns',
  'Halifax',
  'Blanc-Sablon',
  'Toronto',
  'Winnipeg',
  'Regina',
  'Edmonton',
  'Whitehorse',
  'Vancouver',
] as const;
const zoneOf = (city: string) => `America/${city}`;

export function TimeZoneRow({
  child,
  editable,
}: {
  child: Child;
  editable: boolean;
}) {
  const { t } = useTranslation();
  const { update } = useChildEdits(child);
  const [isOpen, setOpen] = useState(false);
  // The phone's own zone serves a family that travels.
  const zones = new Set([
    ...CANADIAN_CITIES.map(zoneOf),
    child.timeZone,
    getCalendars()[0]?.timeZone ?? child.timeZone,
  ]);

  function nameOf(zone: string) {
    const city = CANADIAN_CITIES.find(one => zoneOf(one) === zone);
    return city ? t(`timeZones.names.${city}`) : zone.replaceAll('_', ' ');
  }

  function choose(timeZone: string) {
    setOpen(false);
    if (timeZone !== child.timeZone) void update({ timeZone });
  }

  return (
    <>
      <ListRow
        icon="globe"
        tint="teal"
        title={t('watch.timeZone')}
        detail={nameOf(child.timeZone)}
        onPress={editable ? () => setOpen(true) : undefined}
      />
      <Sheet
        visible={isOpen}
        title={t('watch.timeZone')}
        onClose={() => setOpen(false)}
      >
        <AppText variant="detail" color="textSoft">
          {t('timeZones.effect')}
        </AppText>
        <RadioList
          label={t('watch.timeZone')}
          options={[...zones].map(value => ({ value, label: nameOf(value) }))}
          value={child.timeZone}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
