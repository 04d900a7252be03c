import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { PointList } from '../../components/PointList';
import { PendingView } from '../../components/states/PendingView';
import { useFates } from '../../hooks/useDeletion';
import { ExportFirst } from '../Export/ExportFirst';
import { DeletionForm } from './DeletionForm';
import { FamilyFate } from './FamilyFate';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { fates, isLoaded, ...attempt } = useFates();
  const title = t('deleteAccount.title');

  if (!isLoaded) {
    return (
      <Page title={title}>
        <PendingView {...attempt} />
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
