import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AdminsOnly } from '../../components/access/AdminsOnly';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PointList } from '../../components/PointList';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ExportFirst } from '../Export/ExportFirst';
import { UnpairForm } from './UnpairForm';

function Unpairing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useManagedWatch();
  const name = child.childName;
  return (
    <AdminsOnly familyId={child.familyId} title={t('unpair.title')}>
      <Page title={t('unpair.title')}>
        <Notice
          tone="warning"
          message={t('unpair.noSos', { name })}
          detail={t('unpair.membersTold')}
        />
        <PointList
          title={t('unpair.deleted')}
          tint="red"
          points={[
            ['map-pin', t('unpair.positions')],
            ['message-circle', t('unpair.messages', { name })],
            ['settings', t('unpair.settings')],
          ]}
        />
        <PointList
          title={t('unpair.afterwards')}
          points={[
            ['watch', t('unpair.wiped')],
            ['users', t('unpair.kept')],
          ]}
        />
        <ExportFirst />
        <UnpairForm
          child={child}
          onDone={() => navigation.dispatch(StackActions.popToTop())}
        />
      </Page>
    </AdminsOnly>
  );
}

export const UnpairScreen = forWatch(Unpairing);
