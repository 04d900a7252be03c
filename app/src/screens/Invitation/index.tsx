import {
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { useServices } from '../../contexts/ServicesContext';
import type { AccountStackParams } from '../../navigation/types';
import { LinkForm } from './LinkForm';
import { Offer } from './Offer';

function InvitationSteps({ linked }: { linked?: string }) {
  const [token, setToken] = useState(linked);
  return token ? (
    <Offer token={token} onGiveUp={() => setToken(undefined)} />
  ) : (
    <LinkForm onToken={setToken} />
  );
}

export function InvitationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<AccountStackParams, 'Invitation'>>();
  const { invitation } = useServices();

  function leave() {
    invitation.forget();
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace('PairWatch'));
  }

  return (
    <Page wash title={t('invitation.title')} onBack={leave}>
      <InvitationSteps key={params?.token} linked={params?.token} />
    </Page>
  );
}
