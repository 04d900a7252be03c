import { isSameName, UnpairingDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useUnpair } from '../../hooks/useDeletion';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { Child } from '../../hooks/useWatches';
import { Failure } from '../../services/api/failure';

interface Props {
  child: Child;
  onDone: () => void;
}

export function UnpairForm({ child, onDone }: Props) {
  const { t } = useTranslation();
  const unpair = useUnpair();
  const { form, failure } = useDtoForm({
    dto: UnpairingDto,
    initialValues: { childName: '' },
    async onSubmit({ childName }) {
      if (!isSameName(childName, child.childName))
        throw new Failure('invalid_input', { childName: 'wrong_name' });
      await unpair(child);
      onDone();
    },
  });

  return (
    <FormikProvider value={form}>
      <TextField
        name="childName"
        label={t('unpair.typeName', { name: child.childName })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SubmitButton
        variant="danger"
        label={t('unpair.confirm')}
        failure={failure}
      />
    </FormikProvider>
  );
}
