import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CALL_ICONS } from '../../components/call/icons';
import { useCalling } from '../../hooks/useCalling';
import { useMyContact } from '../../hooks/useWatchLists';
import type { KnownAlert } from '../../services/api/alerts';

export function CallChild({ sos: { familyId, watchId } }: { sos: KnownAlert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = { familyId, id: watchId };
  const { allowed, canAddSelf, dial } = useCalling(child);
  // An SOS does not wait for the contacts: the server refuses a call that is not allowed.
  const media = useMyContact(child).isLoaded ? allowed[0] : 'voice';
  if (media) {
    return (
      <Button
        variant="danger"
        icon={CALL_ICONS[media]}
        label={t('calls.callChild')}
        onPress={() => dial(media)}
      />
    );
  }
  if (!canAddSelf) return null;
  return (
    <Button
      variant="link"
      icon="user-plus"
      label={t('calls.addSelf')}
      onPress={() =>
        navigation.navigate('ContactEditor', { watchId, self: true })
      }
    />
  );
}
