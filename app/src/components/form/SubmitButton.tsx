import { useFormikContext } from 'formik';
import type { ComponentProps } from 'react';
import type { FailureCode } from '../../services/api/failure';
import { Button } from '../Button';
import { FormError } from './FormError';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  failure?: FailureCode;
}

/** Sends the form around it, under the reason why the last try failed. */
export function SubmitButton({ failure, busy, ...button }: Props) {
  const { isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      <FormError code={failure} />
      <Button
        {...button}
        busy={isSubmitting || busy}
        onPress={() => void submitForm()}
      />
    </>
  );
}
