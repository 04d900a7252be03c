import { timeZone } from '@mitaine/contract';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { RadioList } from '../RadioList';
import { Sheet } from '../Sheet';

interface Props {
  value: string;
  /** Without it, the zone is only shown. */
  onChange?: (zone: string) => void;
}

const cityOf = (zone: string) =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** Canada's zones and, for a family abroad, the watch's own and the phone's. */
export function TimeZoneRow({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [first] = useState(value);
  const label = t('childProfile.timeZone');
  const canadian: Record<string, string> = t('childProfile.zones', {
    returnObjects: true,
  });
  const nameOf = (zone: string) => canadian[zone] ?? cityOf(zone);
  const ofPhone = getCalendars()[0]?.timeZone ?? '';
  const zones = new Set([
    first,
    ...(timeZone.check(ofPhone) ? [] : [ofPhone]),
    ...Object.keys(canadian),
    value,
  ]);

  return (
    <>
      <ListRow
        icon="globe"
        tint="teal"
        title={label}
        detail={nameOf(value)}
        onPress={onChange && (() => setOpen(true))}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <AppText variant="detail" color="textSoft">
          {t('childProfile.timeZoneHint')}
        </AppText>
        <RadioList
          label={label}
          value={value}
          options={[...zones].map(zone => ({
            value: zone,
            label: nameOf(zone),
            detail: zone === ofPhone ? t('childProfile.ofPhone') : undefined,
          }))}
          onChange={zone => {
            setOpen(false);
            if (zone !== value) onChange?.(zone);
          }}
        />
      </Sheet>
    </>
  );
}
