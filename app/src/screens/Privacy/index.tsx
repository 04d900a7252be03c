import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/states/QueryView';
import { useSupport } from '../../hooks/useSupport';
import { space } from '../../styles/theme';
import { ContactRow } from '../Support/ContactRow';

const SECTIONS = [
  { topic: 'collected', icon: 'clipboard', tint: 'navy' },
  { topic: 'kept', icon: 'clock', tint: 'amber' },
  { topic: 'seen', icon: 'eye', tint: 'teal' },
  { topic: 'hosted', icon: 'lock', tint: 'green' },
  { topic: 'others', icon: 'share-2', tint: 'purple' },
  { topic: 'rights', icon: 'check-square', tint: 'blue' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const support = useSupport();
  return (
    <Page title={t('privacyInfo.title')}>
      <Notice
        icon="shield"
        message={t('auth.welcome.promise')}
        detail={t('privacyInfo.summary')}
      />
      {SECTIONS.map(({ topic, ...tile }) => {
        const { title, ...paragraphs } = t(`privacyInfo.${topic}`, {
          returnObjects: true,
        });
        return (
          <Card key={topic}>
            <View style={styles.heading}>
              <IconTile {...tile} />
              <AppText
                heading
                aria-level={2}
                variant="strong"
                color="primary"
                style={styles.title}
              >
                {title}
              </AppText>
            </View>
            {Object.entries(paragraphs).map(([key, text]) => (
              <AppText key={key}>{text}</AppText>
            ))}
          </Card>
        );
      })}
      <QueryView query={support}>
        {({ privacyOfficerEmail }) => (
          <ListGroup>
            <ContactRow
              title={t('privacyInfo.officer')}
              scheme="mailto"
              address={privacyOfficerEmail}
            />
          </ListGroup>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
