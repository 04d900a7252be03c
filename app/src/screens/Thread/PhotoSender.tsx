import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PhotoSources } from '../../components/PhotoSources';
import { Sheet } from '../../components/Sheet';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/parts';
import { colors, radius } from '../../styles/theme';

interface Props {
  /** Answers whether the outbox took the photo. */
  onSend: (photo: LocalFile) => Promise<boolean>;
}

/** The camera button. The photo is shown before it goes, so a slip of the thumb sends nothing. */
export function PhotoSender({ onSend }: Props) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [isOpen, setOpen] = useState(false);
  const [photo, setPhoto] = useState<LocalFile>();

  function dropPhoto() {
    if (photo) void files.discard(photo);
    setPhoto(undefined);
  }

  function close() {
    setOpen(false);
    dropPhoto();
  }

  async function send(chosen: LocalFile) {
    setOpen(false);
    setPhoto(undefined);
    if (!(await onSend(chosen))) setPhoto(chosen);
  }

  return (
    <>
      <IconButton
        icon="camera"
        label={t('messages.photo.add')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('messages.photo.add')} onClose={close}>
        {photo ? (
          <>
            <Image
              accessible
              aria-label={t('messages.photo.chosen')}
              source={{ uri: photo.uri }}
              resizeMode="contain"
              style={styles.photo}
            />
            <Button
              label={t('messages.compose.send')}
              onPress={() => void send(photo)}
            />
            <Button
              variant="link"
              label={t('messages.photo.another')}
              onPress={dropPhoto}
            />
          </>
        ) : (
          <PhotoSources onPicked={setPhoto} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    height: 260,
    borderRadius: radius.card,
    backgroundColor: colors.line,
  },
});
