import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { PointList } from '../../components/PointList';
import { UnreadyView } from '../../components/states/UnreadyView';
import { useFates } from '../../hooks/useDeletion';
import { ExportFirst } from '../Export/ExportFirst';
import { DeletionForm } from './DeletionForm';
import { FamilyFate } from './FamilyFate';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { fates, unready, reload } = useFates();
  const title = t('deleteAccount.title');

  if (unready) {
    return (
      <Page title={title}>
        <UnreadyView status={unready} onRetry={reload} />
      </Page>
    );
  }
  return (
    <Page title={title}>
      <AppText color="textSoft">{t('deleteAccount.intro')}</AppText>
      {fates.map(fate => (
        <FamilyFate key={fate.familyId} {...fate} />
      ))}
      <PointList
        title={t('deleteAccount.yours')}
        tint="red"
        points={[
          ['user', t('deleteAccount.account')],
          ['message-circle', t('deleteAccount.messages')],
          ['smartphone', t('deleteAccount.phones')],
        ]}
      />
      <ExportFirst />
      <DeletionForm endsFamily={fates.some(fate => fate.ends)} />
    </Page>
  );
}
