import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../styles/theme';
import { AppText } from './AppText';
import { EdgedScrollView } from './EdgedScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible={visible} title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
      >
        {/* A tap outside closes. It is no control: focus goes to the Close button. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.sheet}>
          <View style={styles.header}>
            <AppText
              heading
              variant="title"
              color="primary"
              style={styles.title}
            >
              {title}
            </AppText>

            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          <EdgedScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + space.xl },
            ]}
          >
            {children}
          </EdgedScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xs },
});
