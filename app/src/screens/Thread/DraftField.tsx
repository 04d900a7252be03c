import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, sizes, space, typeScale } from '../../styles/theme';

interface Props {
  draft: string;
  onChange: (draft: string) => void;
}

/** Grows with its text, up to five lines: an unseen copy of the text gives it its height. */
export function DraftField({ draft, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText aria-hidden numberOfLines={5} style={[styles.text, styles.copy]}>
        {`${draft}\u200B`}
      </AppText>
      <TextInput
        multiline
        aria-label={t('messages.compose.label')}
        placeholder={t('messages.compose.label')}
        placeholderTextColor={colors.textSoft}
        value={draft}
        onChangeText={onChange}
        style={[styles.text, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: sizes.target },
  text: {
    ...typeScale.body,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: sizes.target / 2,
    color: colors.text,
    backgroundColor: colors.sunken,
  },
  copy: { opacity: 0 },
});
