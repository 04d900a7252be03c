import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import type { CallView } from '../../services/calls/view';
import { colors, radius, space } from '../../styles/theme';

export function TheirPicture({ video }: { video: string }) {
  const { t } = useTranslation();
  const { VideoView } = useDevice().calls;
  return (
    <View
      accessible
      role="img"
      aria-label={t('calls.theirPicture')}
      style={styles.theirs}
    >
      <VideoView video={video} />
    </View>
  );
}

export function OwnPicture({ ownVideo, facing }: CallView) {
  const { t } = useTranslation();
  const { VideoView } = useDevice().calls;
  if (!ownVideo) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`calls.camera.${facing}`)}
      style={styles.own}
    >
      <VideoView video={ownVideo} mirrored={facing === 'user'} inset />
    </View>
  );
}

const styles = StyleSheet.create({
  theirs: { flex: 1 },
  own: {
    position: 'absolute',
    right: space.lg,
    bottom: 0,
    width: '24%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.onColor,
  },
});
