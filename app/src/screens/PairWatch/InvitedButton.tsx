import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function InvitedButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outlined"
      icon="mail"
      label={t('invitation.entry')}
      onPress={() => navigation.navigate('Invitation')}
    />
  );
}
