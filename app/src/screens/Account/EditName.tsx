import { MeChangesDto } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useChangeMe } from '../../hooks/useMe';

export function EditNameScreen() {
  const { t } = useTranslation();
  const { displayName } = useAccount().me;
  const changeMe = useChangeMe();
  const title = t('account.name');
  return (
    <FormPage
      title={title}
      dto={MeChangesDto}
      initialValues={{ displayName }}
      save={changes => changeMe(changes, title)}
    >
      {submit => (
        <TextField
          name="displayName"
          label={t('auth.signUp.name')}
          hint={t('auth.signUp.nameHint')}
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </FormPage>
  );
}
