import type { DtoClass } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDtoForm } from '../../hooks/useDtoForm';
import { Button } from '../Button';
import { Page } from '../Page';
import { FormError } from './FormError';
import { useLeaveGuard } from './useLeaveGuard';

interface Props<Dto extends object> {
  title: string;
  dto: DtoClass<Dto>;
  initialValues: FormikValues;
  save: (value: Dto) => Promise<unknown>;
  /** In place of going back. */
  onSaved?: () => void;
  children: (submit: () => void) => ReactNode;
}

/** A screen that is one form, with Save pinned under it. */
export function FormPage<Dto extends object>({
  title,
  save,
  onSaved,
  children,
  ...rules
}: Props<Dto>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The user may have left while the server was answering.
  const leave = () => void (navigation.isFocused() && navigation.goBack());
  const { form, failure, submit } = useDtoForm({
    ...rules,
    onSubmit: value => save(value).then(onSaved ?? leave),
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);

  const footer = (
    <>
      <FormError code={failure} />
      <Button
        label={t('common.save')}
        busy={form.isSubmitting}
        onPress={submit}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Page title={title} footer={footer}>
        {children(submit)}
      </Page>
    </FormikProvider>
  );
}
