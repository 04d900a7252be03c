import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/DeviceContext';
import { Notice } from './Notice';

/** Says that a permission was refused, and leads to where the phone grants it. */
export function AccessRefused({ message }: { message: string }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: t('tabs.settings'), onPress: links.openSettings }}
    />
  );
}
