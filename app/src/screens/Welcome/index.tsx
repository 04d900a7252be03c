import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Segmented } from '../../components/Segmented';
import { useIsCramped } from '../../components/useIsCramped';
import { LANGUAGE_OPTIONS } from '../../config/languages';
import { useEntry } from '../../hooks/useEntry';
import { useIsInvited } from '../../hooks/useIsInvited';
import { currentLanguage } from '../../locales';
import type { AuthScreenProps } from '../../navigation/types';
import { showLanguage } from '../../services/language';
import { colors, space } from '../../styles/theme';
import { PublicLinks } from '../Privacy/PublicLinks';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isInvited = useIsInvited();
  const { wasSignedOut, wasDeleted } = useEntry();
  const isCramped = useIsCramped();
  return (
    <Page variant="bare" wash>
      <View style={styles.brand}>
        <Logo size={isCramped ? 72 : undefined} />
        <AppText variant="display" color="primary" heading style={styles.name}>
          Mitaine
        </AppText>
        <AppText
          variant="lead"
          color="textSoft"
          center
          style={!isCramped && styles.tagline}
        >
          {t('auth.welcome.tagline')}
        </AppText>
      </View>
      {wasSignedOut && (
        <Notice tone="warning" message={t('errors.unauthorized')} />
      )}
      {wasDeleted && (
        <Notice tone="success" message={t('deleteAccount.done')} />
      )}
      {isInvited && <Notice icon="mail" message={t('invitation.waiting')} />}
      <Segmented
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={currentLanguage()}
        onChange={showLanguage}
      />
      <Button
        label={t('auth.welcome.start')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <AppText variant="detail" color="textSoft" center>
        <Icon name="lock" size={14} color={colors.textSoft} />
        {'  '}
        {t('auth.welcome.promise')}
      </AppText>
      <PublicLinks />
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
  },
  name: { marginTop: space.md },
  tagline: { maxWidth: 230 },
});
