import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function ExportFirst() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outlined"
      icon="download"
      label={t('dataExport.first')}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
