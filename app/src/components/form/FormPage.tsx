import type { DtoClass } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDtoForm } from '../../hooks/useDtoForm';
import { FormFrame } from './FormFrame';
import { SubmitButton } from './SubmitButton';
import { useLeaveGuard } from './useLeaveGuard';

interface Props<Dto extends object> {
  title: string;
  intro?: string;
  dto: DtoClass<Dto>;
  initialValues: FormikValues;
  save: (value: Dto) => Promise<unknown>;
  /** In place of going back. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A screen that is one form, with Save pinned under it. */
export function FormPage<Dto extends object>({
  title,
  intro,
  save,
  onSaved,
  children,
  ...rules
}: Props<Dto>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The user may have left while the server was answering.
  const leave = () => void (navigation.isFocused() && navigation.goBack());
  const { form, failure } = useDtoForm({
    ...rules,
    onSubmit: value => save(value).then(onSaved ?? leave),
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);

  return (
    <FormFrame
      form={form}
      title={title}
      intro={intro}
      footer={<SubmitButton label={t('common.save')} failure={failure} />}
    >
      {children}
    </FormFrame>
  );
}
