import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Shortcut } from '../../components/Shortcut';
import type { Child } from '../../hooks/useWatches';

/** For a member who may not write to this child, the screen that it opens says who can change that. */
export function MessageShortcut({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thread = { familyId: child.familyId, watchId: child.id };
  return (
    <Shortcut
      icon="message-square"
      label={t('messages.shortcut')}
      onPress={() => navigation.navigate('Thread', thread)}
    />
  );
}
