import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { space } from '../../styles/theme';

/** Shown wherever someone is about to trust us with their data. */
export function PublicLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Button
        variant="link"
        label={t('privacyInfo.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Button
        variant="link"
        label={t('about.support.title')}
        onPress={() => navigation.navigate('Support')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -space.md,
  },
});
