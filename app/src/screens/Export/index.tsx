import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PointList } from '../../components/PointList';
import { useExport } from '../../hooks/useExport';

function Progress({
  failure,
  isPreparing,
  isReady,
  megabytes,
}: ReturnType<typeof useExport>) {
  const { t } = useTranslation();
  if (failure === 'server_error')
    return <Notice tone="danger" message={t('dataExport.failed')} />;
  if (failure) return <FormError code={failure} />;
  if (isReady) return <Notice tone="success" message={t('dataExport.ready')} />;
  if (!isPreparing) return null;
  return (
    <>
      <Notice message={t('dataExport.preparing')} />
      {megabytes > 0 && (
        <AppText variant="detail" color="textSecondary" center>
          {t('dataExport.received', { megabytes })}
        </AppText>
      )}
    </>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const exporting = useExport();
  return (
    <Page
      title={t('dataExport.title')}
      footer={
        <>
          <Progress {...exporting} />
          <Button
            icon="share"
            label={t(
              exporting.isReady ? 'dataExport.share' : 'dataExport.start',
            )}
            busy={exporting.isPreparing}
            onPress={exporting.start}
          />
        </>
      }
    >
      <AppText color="textSoft">{t('dataExport.intro')}</AppText>
      <Notice tone="warning" message={t('dataExport.warning')} />
      <PointList
        title={t('dataExport.holds')}
        points={[
          ['user', t('dataExport.account')],
          ['message-circle', t('dataExport.messages')],
          ['watch', t('dataExport.children')],
          ['map-pin', t('dataExport.positions')],
        ]}
      />
      <PointList
        title={t('dataExport.lacks')}
        tint="slate"
        points={[
          ['lock', t('dataExport.secrets')],
          ['eye-off', t('dataExport.others')],
        ]}
      />
    </Page>
  );
}
