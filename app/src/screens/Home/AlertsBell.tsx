import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useUnreadAlerts } from '../../hooks/useAlerts';
import { space } from '../../styles/theme';

export function AlertsBell({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadAlerts(familyId);
  return (
    <View style={styles.bell}>
      <IconButton
        variant="floating"
        icon="bell"
        label={count > 0 ? t('alerts.unread', { count }) : t('alerts.title')}
        badge={count}
        onPress={() => navigation.navigate('Alerts', { familyId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bell: { marginLeft: 'auto', paddingLeft: space.sm, paddingRight: space.xl },
});
