import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/DeviceContext';
import type { Question } from '../device/parts';

/** Asks in the system's own dialog. The way out is Cancel, unless the question names another. */
export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return (question: Omit<Question, 'cancelLabel'> & Partial<Question>) =>
    dialogs.confirm({ cancelLabel: t('common.cancel'), ...question });
}
