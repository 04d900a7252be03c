import {
  isReadyForSos,
  type CallReadiness,
  type SosReadiness,
} from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Portrait } from '../../components/Portrait';
import { useIsCramped } from '../../components/useIsCramped';
import { useAccount } from '../../contexts/AccountContext';
import { usePushStatus } from '../../contexts/PushContext';
import { space } from '../../styles/theme';
import { Check } from './Check';

interface Props {
  contact: SosReadiness;
  editable: boolean;
}

function phoneFaultOf(contact: SosReadiness) {
  if (!contact.phoneRegistered) return 'noPhone';
  if (!contact.notificationsAllowed) return 'denied';
  if (contact.appUnused) return 'unused';
  return contact.ringsWhenSilenced ? undefined : 'silenced';
}

function PhoneChecks({ contact }: Pick<Props, 'contact'>) {
  const { t } = useTranslation();
  const { repair } = usePushStatus();
  const isSelf = useAccount().me.id === contact.userId;
  const fault = phoneFaultOf(contact);
  const fix = { label: t('readiness.fix'), onPress: () => void repair() };
  return (
    <>
      {contact.phoneRegistered && <Check label={t('readiness.phone')} />}
      {contact.notificationsAllowed && <Check label={t('readiness.allowed')} />}
      {fault && (
        <Notice
          tone={fault === 'silenced' ? 'neutral' : 'warning'}
          icon={fault === 'silenced' ? 'volume-x' : 'bell-off'}
          message={t(`readiness.${fault}.title`)}
          detail={t(`readiness.${fault}.advice`)}
          action={isSelf ? fix : undefined}
        />
      )}
    </>
  );
}

function CallCheck({
  contact,
  editable,
  call: { watchId, childName: name, contactId, obstacle },
}: Props & { call: CallReadiness }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!obstacle) return <Check label={t('readiness.canCall', { name })} />;

  function fix() {
    if (obstacle === 'not_synced') navigation.navigate('Contacts', { watchId });
    else if (contactId)
      navigation.navigate('ContactEditor', { watchId, itemId: contactId });
    else
      navigation.navigate('ContactEditor', { watchId, userId: contact.userId });
  }
  return (
    <Notice
      tone="warning"
      icon="phone-off"
      message={t(`readiness.${obstacle}.title`, { name })}
      detail={t(`readiness.${obstacle}.advice`)}
      action={
        editable ? { label: t('readiness.fix'), onPress: fix } : undefined
      }
    />
  );
}

/** Whether an SOS would reach one person, whether they could call back, and what to fix. */
export function ContactChecks(props: Props) {
  const { t } = useTranslation();
  const { contact } = props;
  const isCramped = useIsCramped();
  return (
    <Card>
      <View style={styles.header}>
        {!isCramped && <Portrait name={contact.displayName} />}
        <View style={styles.name}>
          <AppText heading variant="strong">
            {contact.displayName}
          </AppText>
          {isReadyForSos(contact) ? (
            <Chip tone="success" icon="check" label={t('readiness.ready')} />
          ) : (
            <Chip tone="warning" icon="tool" label={t('readiness.toFix')} />
          )}
        </View>
      </View>
      <PhoneChecks contact={contact} />
      {contact.calls.map(call => (
        <CallCheck key={call.watchId} call={call} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, gap: 2 },
});
