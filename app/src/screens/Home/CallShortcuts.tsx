import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '../../components/call/icons';
import { Shortcut } from '../../components/Shortcut';
import { useCalling } from '../../hooks/useCalling';
import type { Child } from '../../hooks/useWatches';

export function CallShortcuts({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { allowed, canAddSelf, dial } = useCalling(child);
  if (canAddSelf) {
    return (
      <Shortcut
        icon="user-plus"
        label={t('calls.setUp')}
        onPress={() =>
          navigation.navigate('ContactEditor', {
            watchId: child.id,
            self: true,
          })
        }
      />
    );
  }
  return allowed.map(media => (
    <Shortcut
      key={media}
      icon={CALL_ICONS[media]}
      label={t(`calls.shortcut.${media}`)}
      onPress={() => dial(media)}
    />
  ));
}
