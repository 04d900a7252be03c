import { MINUTE, type SignIn } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormError } from '../../components/form/FormError';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/states/QueryView';
import { useConfirm } from '../../hooks/useConfirm';
import { useEndSignIn, useSignIns } from '../../hooks/useCredentials';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { SignOutRow } from '../Settings/SignOutRow';

export function PhonesScreen() {
  const { t } = useTranslation();
  const ask = useConfirm();
  const format = useFormat();
  const now = useNow(MINUTE);
  const signIns = useSignIns();
  const end = useEndSignIn();
  const nameOf = (phone: SignIn) =>
    phone.phoneName ?? t('account.phones.unnamed');

  async function confirmEnd(phone: SignIn) {
    const confirmed = await ask({
      title: t('account.phones.endTitle', { name: nameOf(phone) }),
      message: t('account.phones.endMessage'),
      confirmLabel: t('account.phones.endAction'),
      destructive: true,
    });
    if (confirmed)
      end.mutate(phone.id, { onError: () => void signIns.refetch() });
  }

  const endControl = (phone: SignIn) => (
    <IconButton
      busy={end.isPending && end.variables === phone.id}
      icon="log-out"
      label={t('account.phones.end', { name: nameOf(phone) })}
      onPress={() => void confirmEnd(phone)}
    />
  );

  const row = (phone: SignIn) => (
    <ListRow
      key={phone.id}
      icon="smartphone"
      tint={phone.current ? 'teal' : 'slate'}
      title={nameOf(phone)}
      detail={t('account.phones.since', {
        when: format.moment(phone.createdAt, now),
      })}
      trailing={!phone.current && endControl(phone)}
    />
  );

  return (
    <Page title={t('account.phones.title')}>
      <FormError code={end.error?.code} />
      <QueryView query={signIns}>
        {phones => (
          <>
            <ListGroup title={t('account.phones.current')}>
              {phones.filter(phone => phone.current).map(row)}
              <SignOutRow />
            </ListGroup>
            <ListGroup title={t('account.phones.others')}>
              {phones.filter(phone => !phone.current).map(row)}
            </ListGroup>
            <AppText variant="detail" color="textSoft">
              {t(
                phones.length > 1
                  ? 'account.phones.advice'
                  : 'account.phones.alone',
              )}
            </AppText>
          </>
        )}
      </QueryView>
    </Page>
  );
}
