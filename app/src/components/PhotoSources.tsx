import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/DeviceContext';
import type { LocalFile, PhotoPicker } from '../device/parts';
import { AccessRefused } from './AccessRefused';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { PhotoCamera } from './PhotoCamera';

/**
 * The camera, the library and any further rows, for a `Sheet`. Keep that open
 * until `onPicked`: iOS shows no picker over a modal that is closing.
 */
export function PhotoSources({
  onPicked,
  children,
}: PropsWithChildren<{ onPicked: (photo: LocalFile) => void }>) {
  const { t } = useTranslation();
  const { photoPicker, scanner } = useDevice();
  const [isAiming, setAiming] = useState(false);
  const [outcome, setOutcome] = useState<'cancelled' | 'denied' | 'failed'>();

  function finish(picked: LocalFile | typeof outcome) {
    setAiming(false);
    if (typeof picked === 'object') onPicked(picked);
    else setOutcome(picked);
  }

  const pick = async (source: PhotoPicker['pick']) =>
    finish(await source().catch(() => 'failed' as const));

  async function aim() {
    setOutcome(undefined);
    if (await scanner.requestAccess().catch(() => false)) setAiming(true);
    else setOutcome('denied');
  }

  if (isAiming)
    return <PhotoCamera onShutter={pick} onFailed={() => finish('failed')} />;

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
          onPress={() => void aim()}
        />
        <ListRow
          icon="image"
          tint="teal"
          title={t('pairing.photo.library')}
          onPress={() => void pick(photoPicker.pick)}
        />
        {children}
      </ListGroup>
    </>
  );
}
