import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/DeviceContext';
import type { LocalFile } from '../device/parts';
import { AccessRefused } from './AccessRefused';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Notice } from './Notice';

/**
 * The camera, the library and any further rows, for a `Sheet`. Keep that open
 * until `onPicked`: iOS shows no picker over a modal that is closing.
 */
export function PhotoSources({
  onPicked,
  children,
}: PropsWithChildren<{ onPicked: (photo: LocalFile) => void }>) {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const [outcome, setOutcome] = useState<'cancelled' | 'denied' | 'failed'>();

  async function pick(source: 'camera' | 'library') {
    const picked = await photoPicker
      .pick(source)
      .catch(() => 'failed' as const);
    if (typeof picked === 'object') onPicked(picked);
    else setOutcome(picked);
  }

  return (
    <>
      {outcome === 'denied' && (
        <AccessRefused message={t('pairing.photo.denied')} />
      )}
      {outcome === 'failed' && (
        <Notice tone="danger" message={t('pairing.photo.failed')} />
      )}
      <ListGroup>
        <ListRow
          icon="camera"
          tint="sky"
          title={t('pairing.photo.camera')}
          onPress={() => void pick('camera')}
        />
        <ListRow
          icon="image"
          tint="teal"
          title={t('pairing.photo.library')}
          onPress={() => void pick('library')}
        />
        {children}
      </ListGroup>
    </>
  );
}
