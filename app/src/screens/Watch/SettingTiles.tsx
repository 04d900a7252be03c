import { LIMITS } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GradientTile } from '../../components/GradientTile';
import type { Child } from '../../hooks/useWatches';
import { useContacts } from '../../hooks/useWatchLists';
import { useNextAlarm } from '../Alarms/useNextAlarm';
import { useClassSummary } from '../ClassMode/useClassSummary';

export function SettingTiles({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contacts = useContacts(child);
  const classSummary = useClassSummary(child);
  const { alarms, next } = useNextAlarm(child);
  const watchId = child.id;
  const count = { used: contacts.kept.length, limit: LIMITS.contactsPerWatch };
  const alarmSummary = next
    ? t('alarms.next', next)
    : t(alarms.records.length > 0 ? 'alarms.allOff' : 'alarms.none');
  return (
    <>
      <GradientTile
        icon="book"
        title={t('contacts.title')}
        detail={contacts.isLoaded ? t('contacts.used', count) : undefined}
        onPress={() => navigation.navigate('Contacts', { watchId })}
      />
      <GradientTile
        icon="book-open"
        title={t('classMode.title')}
        detail={classSummary}
        onPress={() => navigation.navigate('ClassMode', { watchId })}
      />
      <GradientTile
        icon="bell"
        title={t('alarms.title')}
        detail={alarms.isLoaded ? alarmSummary : undefined}
        onPress={() => navigation.navigate('Alarms', { watchId })}
      />
    </>
  );
}
