import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { Child } from '../../hooks/useWatches';

/** For an admin of this child's family. */
export function UnpairRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      destructive
      chevron
      icon="x-circle"
      title={t('unpair.row', { name: child.childName })}
      onPress={() => navigation.navigate('Unpair', { watchId: child.id })}
    />
  );
}
