import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Page } from '../../components/Page';
import { APP_VERSION } from '../../config/phone';
import { space } from '../../styles/theme';

const SOURCES = ['map', 'addresses', 'cities', 'postalAreas', 'type'] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('about.title')}>
      {/* Focusable, so that a keyboard can scroll a page that has no control. */}
      <View tabIndex={0} style={styles.brand}>
        <Logo size={72} />
        <AppText variant="figure" color="primary">
          Mitaine
        </AppText>
        <AppText color="textSoft">
          {t('about.version', { version: APP_VERSION })}
        </AppText>
      </View>
      <ListGroup title={t('about.credits.title')}>
        {SOURCES.map(source => (
          <ListRow
            key={source}
            title={t(`about.credits.${source}.title`)}
            detail={t(`about.credits.${source}.credit`)}
          />
        ))}
      </ListGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs },
});
