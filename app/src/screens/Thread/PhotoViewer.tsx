import { MINUTE, type Message } from '@mitaine/contract';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { useClearance } from '../../components/useClearance';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { gradients, space } from '../../styles/theme';

interface Props {
  message: Message;
  uri: string;
  onClose: () => void;
}

export function PhotoViewer({ message, uri, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const { top, bottom } = useClearance();
  const title = t('messages.photo.of', { name: message.senderName });
  return (
    <Overlay visible title={title} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.top}>
          <View style={styles.fill}>
            <AppText heading variant="strong" color="onColor" numberOfLines={1}>
              {message.senderName}
            </AppText>
            <AppText variant="detail" color="outline">
              {format.moment(message.createdAt, now)}
            </AppText>
          </View>
          <IconButton
            variant="onColor"
            icon="x"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
          <Image
            accessible
            aria-label={title}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: space.md, backgroundColor: gradients.night[1] },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
  },
  fill: { flex: 1 },
});
