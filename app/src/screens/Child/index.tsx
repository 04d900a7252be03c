import { useTranslation } from 'react-i18next';
import { AdminsOnly } from '../../components/access/AdminsOnly';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ChildForm } from './ChildForm';

function ChildProfile() {
  const { t } = useTranslation();
  const { child } = useManagedWatch();
  return (
    <AdminsOnly familyId={child.familyId} title={t('childProfile.title')}>
      <ChildForm child={child} />
    </AdminsOnly>
  );
}

export const ChildScreen = forWatch(ChildProfile);
