import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import type { CameraProps, PhotoPicker } from '../device/parts';
import { gradients, radius, space } from '../styles/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useIsCramped } from './useIsCramped';

type Shutter = PhotoPicker['pick'];

interface Props {
  onShutter: (takePhoto: Shutter) => Promise<void>;
  onFailed: () => void;
}

export function PhotoCamera({ onShutter, onFailed }: Props) {
  const { t } = useTranslation();
  const { Camera } = useDevice().photoPicker;
  const height = useIsCramped() ? 280 : 360;
  const [facing, setFacing] = useState<CameraProps['facing']>('back');
  const [shutter, setShutter] = useState<Shutter>();
  const onReady = useCallback((ready: Shutter) => setShutter(() => ready), []);

  function flip() {
    setShutter(undefined);
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  function take() {
    setShutter(undefined);
    if (shutter) void onShutter(shutter);
  }

  return (
    <>
      <View style={[styles.viewfinder, { height }]}>
        {/* Mounted anew, so that the other lens says when it is ready. */}
        <Camera
          key={facing}
          facing={facing}
          onReady={onReady}
          onFailed={onFailed}
        />
        <IconButton
          variant="floating"
          icon="refresh-cw"
          label={t('pairing.photo.flip')}
          onPress={flip}
        />
      </View>
      <Button
        icon="camera"
        label={t('pairing.photo.shutter')}
        busy={!shutter}
        onPress={take}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    aspectRatio: 3 / 4,
    alignItems: 'flex-end',
    padding: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: gradients.night[1],
  },
});
