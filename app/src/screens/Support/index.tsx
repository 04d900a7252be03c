import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/states/QueryView';
import { useSupport } from '../../hooks/useSupport';
import { ContactRow } from './ContactRow';

const QUESTIONS = ['oldPosition', 'noAlerts', 'lostPhone'] as const;

export function SupportScreen() {
  const { t } = useTranslation();
  const support = useSupport();
  return (
    <Page title={t('about.support.title')}>
      <Notice tone="warning" message={t('about.support.emergency')} />
      <AppText color="textSoft">{t('about.support.intro')}</AppText>
      <QueryView query={support}>
        {({ phone, email }) => (
          <ListGroup>
            <ContactRow
              title={t('about.support.call')}
              scheme="tel"
              address={phone}
            />
            <ContactRow
              title={t('about.support.write')}
              scheme="mailto"
              address={email}
            />
          </ListGroup>
        )}
      </QueryView>
      <ListGroup title={t('about.support.questions')}>
        {QUESTIONS.map(topic => (
          <ListRow
            key={topic}
            title={t(`about.support.${topic}.question`)}
            detail={t(`about.support.${topic}.answer`)}
          />
        ))}
      </ListGroup>
    </Page>
  );
}
