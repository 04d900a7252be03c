import type { Message } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LoadingView } from '../../components/states/LoadingView';
import { Tappable } from '../../components/Tappable';
import { useDownload } from '../../hooks/useDownload';
import { colors, space } from '../../styles/theme';
import { PhotoViewer } from './PhotoViewer';

const WIDTH = 230;
const HEIGHTS = { least: 120, unknown: 172, most: 300 };

/** A very tall or very wide photo is cropped here, and whole in the viewer. */
function heightOf({ width, height }: Message) {
  if (!width || !height) return HEIGHTS.unknown;
  const scaled = (WIDTH * height) / width;
  return Math.min(Math.max(scaled, HEIGHTS.least), HEIGHTS.most);
}

export function SharedPhoto({ message }: { message: Message }) {
  const { t } = useTranslation();
  const download = useDownload(message.mediaPath);
  const [isOpen, setOpen] = useState(false);
  // A photo just sent stays on screen while the server's copy arrives.
  const [firstUri] = useState(download.uri);
  const uri = download.uri ?? firstUri;
  const frame = [styles.frame, { minHeight: heightOf(message) }];

  if (download.failed) {
    return (
      <Tappable onPress={download.retry} style={frame}>
        <Icon name="image" size={28} color={colors.textSoft} />
        <AppText variant="detail" color="textSoft" center>
          {t('messages.photo.unavailable')}
        </AppText>
      </Tappable>
    );
  }
  return (
    <>
      <Tappable
        aria-label={t('messages.photo.open', { name: message.senderName })}
        onPress={() => setOpen(true)}
        style={frame}
      >
        {uri ? (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <LoadingView />
        )}
      </Tappable>
      {isOpen && !!uri && (
        <PhotoViewer
          message={message}
          uri={uri}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    backgroundColor: colors.sunken,
  },
});
