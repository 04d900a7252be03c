import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CALL_ICONS } from '../../components/call/icons';
import { useCalling } from '../../hooks/useCalling';
import type { KnownAlert } from '../../services/api/alerts';

export function CallChild({ sos: { familyId, watchId } }: { sos: KnownAlert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = { familyId, id: watchId };
  const { allowed, canAddSelf, dial } = useCalling(child, { isUrgent: true });
  const [media] = allowed;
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
