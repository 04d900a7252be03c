import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function ExportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="download"
      tint="blue"
      title={t('dataExport.title')}
      onPress={() => navigation.navigate('Export')}
    />
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      destructive
      chevron
      icon="trash-2"
      title={t('deleteAccount.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
