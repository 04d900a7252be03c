import { FormikProvider, type FormikContextType } from 'formik';
import type { ComponentProps } from 'react';
import { AppText } from '../AppText';
import { Page } from '../Page';

interface Props<Values> extends ComponentProps<typeof Page> {
  form: FormikContextType<Values>;
  intro?: string;
}

/** A page whose fields and `SubmitButton`, in its body or its footer, belong to one form. */
export function FormFrame<Values>({
  form,
  intro,
  children,
  ...page
}: Props<Values>) {
  return (
    <FormikProvider value={form}>
      <Page {...page}>
        {!!intro && <AppText color="textSoft">{intro}</AppText>}
        {children}
      </Page>
    </FormikProvider>
  );
}
