import { LIMITS } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { colors, sizes, space, textGrowth } from '../../styles/theme';
import { clipLength } from '../../utils/messageWording';

interface Props {
  stage: 'recording' | 'ready';
  seconds: number;
  onCancel: () => void;
}

export function RecordingStrip({ stage, seconds, onCancel }: Props) {
  const { t } = useTranslation();
  const width = `${(100 * seconds) / LIMITS.voiceSeconds}%` as const;
  return (
    <>
      <IconButton
        variant="danger"
        icon="trash-2"
        label={t('messages.voice.cancel')}
        onPress={onCancel}
      />
      <View style={styles.strip}>
        <View style={[styles.used, { width }]} />
        {stage === 'recording' ? (
          <Icon name="mic" size={18} color={colors.danger} />
        ) : (
          <Icon name="check" size={18} color={colors.success} />
        )}

        <View style={styles.texts}>
          <AppText
            role="timer"
            variant="label"
            maxFontSizeMultiplier={textGrowth.bar}
            style={styles.timer}
          >
            {`${clipLength(seconds)} / ${clipLength(LIMITS.voiceSeconds)}`}
          </AppText>
          <AppText
            aria-live="polite"
            variant="tiny"
            color="textSoft"
            numberOfLines={1}
            maxFontSizeMultiplier={textGrowth.bar}
          >
            {t(`messages.voice.${stage}`)}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  used: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    zIndex: -1,
    backgroundColor: colors.accentLine,
  },
  texts: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
});
