import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ChildForm } from './ChildForm';

function ChildProfile() {
  const { t } = useTranslation();
  const { child, editable } = useManagedWatch();
  if (editable) return <ChildForm child={child} />;
  return (
    <Page title={t('childProfile.title')}>
      <Notice message={t('errors.forbidden')} />
    </Page>
  );
}

export const ChildScreen = forWatch(ChildProfile);
