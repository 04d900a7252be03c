import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useIsCovered } from '../contexts/CoveredContext';
import { useOpenSos } from '../hooks/useAlerts';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function CloseOnSos({ onClose }: Pick<Props, 'onClose'>) {
  const open = useOpenSos();
  const [seen] = useState(() => new Set(open.map(({ id }) => id)));
  const hasNew = open.some(({ id }) => !seen.has(id));
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (hasNew) close();
  }, [hasNew]);
  return null;
}

/** The app's one `Modal`. It would hide a call and the SOS banner, so it gives way to both. */
export function Overlay({ visible, title, onClose, children }: Props) {
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible && !isCovered}
      onRequestClose={onClose}
    >
      <CloseOnSos onClose={onClose} />
      {children}
    </Modal>
  );
}
