import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';

/**
 * Asks before the screen is left with unsaved text. A form that leaves once
 * saved passes `form.dirty && !form.isSubmitting`.
 */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const navigation = useNavigation();

  usePreventRemove(unsaved, ({ data }) => {
    void ask({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.confirm'),
      cancelLabel: t('common.leave.cancel'),
      destructive: true,
    }).then(confirmed => confirmed && navigation.dispatch(data.action));
  });
}
