import type { ErrorCode } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** A refusal that belongs to no single field. */
export function FormError({
  code,
}: {
  code: ErrorCode | 'offline' | undefined;
}) {
  const { t } = useTranslation();
  return code ? <Notice tone="danger" message={t(`errors.${code}`)} /> : null;
}
