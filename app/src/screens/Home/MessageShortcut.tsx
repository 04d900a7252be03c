import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Shortcut } from '../../components/Shortcut';
import { useChosenChild } from '../../contexts/ChosenChildContext';

/** For a member who may not write to this child, the screen that it opens says who can change that. */
export function MessageShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { watch } = useChosenChild();
  if (!watch) return null;
  const thread = { familyId: watch.familyId, watchId: watch.id };
  return (
    <Shortcut
      icon="message-square"
      label={t('messages.shortcut')}
      onPress={() => navigation.navigate('Thread', thread)}
    />
  );
}
