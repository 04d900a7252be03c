import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../device/parts';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { PhotoSources } from '../PhotoSources';
import { Portrait } from '../Portrait';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

const SIZE = 96;

interface Props {
  name: string;
  photo: { uri: string } | undefined;
  onChange: (photo: LocalFile | undefined) => void;
}

export function PhotoChooser({ name, photo, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function choose(file: LocalFile | undefined) {
    onChange(file);
    close();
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
        <PhotoSources onPicked={choose}>
          {photo && (
            <ListRow
              destructive
              icon="trash-2"
              title={t('pairing.photo.remove')}
              onPress={() => choose(undefined)}
            />
          )}
        </PhotoSources>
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
