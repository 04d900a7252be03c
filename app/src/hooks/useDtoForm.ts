import { parseDto, type DtoClass, type FieldErrors } from '@mitaine/contract';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { asFailure, type FailureCode } from '../services/api/failure';

interface DtoForm<Dto extends object, Values> {
  dto: DtoClass<Dto>;
  initialValues: Values;
  /** Gets the cleaned values. What it throws is shown. */
  onSubmit: (value: Dto) => unknown;
}

/**
 * A Formik form checked by the same DTO as the server's route. Its errors are
 * field codes, the server's included; any other refusal is `failure`.
 */
export function useDtoForm<Dto extends object, Values extends FormikValues>({
  dto,
  initialValues,
  onSubmit,
}: DtoForm<Dto, Values>) {
  const [failure, setFailure] = useState<FailureCode>();
  const refused = useRef<{ values: Values; fields: FieldErrors }>(null);
  const submission = useRef<Promise<void>>(null);
  const parse = (values: Values) =>
    parseDto(dto, values, { ignoreUnknown: true });

  function validate(values: Values) {
    // Leaving a field checks the form again, which must not erase the server's answer.
    const standing =
      refused.current?.values === values && refused.current.fields;
    const errors = { ...standing, ...parse(values).fields };
    return errors as FormikErrors<Values>;
  }

  async function send(values: Values) {
    const { value } = parse(values);
    setFailure(undefined);
    try {
      if (value) await onSubmit(value);
    } catch (error) {
      const { code, fields } = asFailure(error);
      const ours = Object.entries(fields).filter(([name]) => name in values);
      refused.current = { values, fields: Object.fromEntries(ours) };
      if (ours.length > 0) form.setErrors(validate(values));
      else setFailure(code);
    }
  }

  const form = useFormik<Values>({
    initialValues,
    validate,
    // The keyboard's Go key still works while the button is busy.
    onSubmit: (values): Promise<void> =>
      (submission.current ??= send(values).finally(() => {
        submission.current = null;
      })),
  });
  return { form, failure, submit: () => void form.submitForm() };
}
