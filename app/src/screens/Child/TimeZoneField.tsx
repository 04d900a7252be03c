import { timeZone } from '@mitaine/contract';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormField } from '../../components/form/useFormField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';

const cityOf = (zone: string) =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** Canada's zones and, for a family abroad, the watch's own and the phone's. */
export function TimeZoneField() {
  const { t } = useTranslation();
  const { value, error, change } = useFormField<string>('timeZone');
  const [isOpen, setOpen] = useState(false);
  const [saved] = useState(value);
  const label = t('childProfile.timeZone');
  const canadian: Record<string, string> = t('childProfile.zones', {
    returnObjects: true,
  });
  const nameOf = (zone: string) => canadian[zone] ?? cityOf(zone);
  const ofPhone = getCalendars()[0]?.timeZone ?? '';
  const zones = new Set([
    saved,
    ...(timeZone.check(ofPhone) ? [] : [ofPhone]),
    ...Object.keys(canadian),
  ]);

  return (
    <FieldFrame
      label={label}
      hint={t('childProfile.timeZoneHint')}
      error={error}
    >
      <ListGroup>
        <ListRow
          icon="globe"
          tint="sky"
          title={nameOf(value)}
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <RadioList
          label={label}
          value={value}
          options={[...zones].map(zone => ({
            value: zone,
            label: nameOf(zone),
            detail: zone === ofPhone ? t('childProfile.ofPhone') : undefined,
          }))}
          onChange={zone => {
            change(zone);
            setOpen(false);
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
