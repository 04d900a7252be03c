import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMay } from '../../hooks/useMembership';
import { Notice } from '../Notice';
import { Page } from '../Page';

interface Props {
  familyId: string;
  title: string;
  children: ReactNode;
}

/** Around a screen that only admins can open, for one who is demoted while it is. */
export function AdminsOnly({ familyId, title, children }: Props) {
  const { t } = useTranslation();
  if (useMay(familyId, 'manage')) return children;
  return (
    <Page title={title}>
      <Notice icon="lock" message={t('errors.forbidden')} />
    </Page>
  );
}
