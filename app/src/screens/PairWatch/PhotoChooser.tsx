import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Portrait } from '../../components/Portrait';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/parts';
import { colors, radius, space } from '../../styles/theme';

const SIZE = 96;

interface Props {
  name: string;
  photo: { uri: string } | undefined;
  onChange: (photo: LocalFile | undefined) => void;
}

export function PhotoChooser({ name, photo, onChange }: Props) {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const [open, setOpen] = useState(false);
  const [problem, setProblem] = useState<'denied' | 'failed'>();

  function close() {
    setOpen(false);
    setProblem(undefined);
  }

  function choose(file: LocalFile | undefined) {
    onChange(file);
    close();
  }

  // The sheet stays up meanwhile: iOS shows no picker over a modal that is closing.
  async function pick(source: 'camera' | 'library') {
    const picked = await photoPicker
      .pick(source)
      .catch(() => 'failed' as const);
    if (typeof picked === 'object') choose(picked);
    else if (picked !== 'cancelled') setProblem(picked);
  }

  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.chooser}>
        {photo ? (
          <Portrait name={name} photo={{ uri: photo.uri }} size={SIZE} />
        ) : (
          <View style={styles.blank}>
            <Icon name="camera" size={30} />
          </View>
        )}
        <AppText variant="label" color="primary" center>
          {t(photo ? 'pairing.photo.change' : 'pairing.photo.add')}
        </AppText>
      </Tappable>
      <Sheet visible={open} title={t('pairing.photo.title')} onClose={close}>
        {problem && (
          <Notice tone="danger" message={t(`pairing.photo.${problem}`)} />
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
          {photo && (
            <ListRow
              destructive
              icon="trash-2"
              title={t('pairing.photo.remove')}
              onPress={() => choose(undefined)}
            />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chooser: { alignSelf: 'center', alignItems: 'center', gap: space.sm },
  blank: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
});
