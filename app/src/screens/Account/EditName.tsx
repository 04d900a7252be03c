import { MeChangesDto } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/form/FormPage';
import { OwnNameField } from '../../components/form/OwnNameField';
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
      <OwnNameField next="submit" />
    </FormPage>
  );
}
