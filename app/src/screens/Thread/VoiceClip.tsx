import type { Message } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useDownload } from '../../hooks/useDownload';
import { bubbles, colors, radius, space } from '../../styles/theme';
import { clipLength } from '../../utils/messageWording';
import { useClipPlayer } from './useClipPlayer';

/** The heights of the progress bar's strokes. They are the same for every clip. */
const STROKES = [
  6, 12, 20, 14, 24, 10, 16, 22, 8, 14, 20, 12, 6, 16, 22, 10, 14, 8, 16, 8,
];

interface Props {
  message: Message;
  mine: boolean;
}

export function VoiceClip({ message, mine }: Props) {
  const { t } = useTranslation();
  const download = useDownload(message.mediaPath);
  const player = useClipPlayer(message.id, download.uri);
  const { playing, seconds } = player;
  const durationS = message.durationS ?? 0;
  const length = clipLength(playing || seconds > 0 ? seconds : durationS);
  const next = playing ? 'pause' : 'play';
  const textColor = mine ? 'onColor' : 'text';
  const [ink, onInk] = mine
    ? [colors.onColor, bubbles.mine]
    : [bubbles.mine, colors.onColor];

  function press() {
    if (download.failed) download.retry();
    player.toggle();
  }

  return (
    <Tappable
      aria-label={t(`messages.voice.${next}`, { length })}
      onPress={press}
      style={styles.clip}
    >
      <View style={styles.controls}>
        <View style={[styles.disc, { backgroundColor: ink }]}>
          {playing && !download.uri ? (
            <ActivityIndicator aria-hidden color={onInk} />
          ) : (
            <Icon name={next} size={15} color={onInk} />
          )}
        </View>
        <View style={styles.strokes}>
          {STROKES.map((height, index) => (
            <View
              key={index}
              style={[
                styles.stroke,
                { height, backgroundColor: ink },
                index >= (STROKES.length * seconds) / durationS && styles.ahead,
              ]}
            />
          ))}
        </View>
        <AppText variant="detail" color={textColor} style={styles.length}>
          {length}
        </AppText>
      </View>
      {(player.failed || (playing && download.failed)) && (
        <AppText role="alert" variant="caption" color={textColor}>
          {t('messages.voice.unplayable')}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  clip: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 10 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  strokes: {
    flexShrink: 1,
    width: 118,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stroke: { width: 3, borderRadius: radius.round },
  ahead: { opacity: 0.4 },
  length: { fontVariant: ['tabular-nums'] },
});
