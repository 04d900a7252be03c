import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useSession } from '../contexts/SessionContext';
import { useOutboxItems } from '../hooks/useOutbox';
import { radius, shadows, sizes, space, tones } from '../styles/theme';

/** The oldest edit that the server refused. The user may have left its screen long ago. */
export function RefusedEdit() {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const item = useOutboxItems().find(
    ({ refusal, label }) => refusal && label !== null,
  );
  if (!item?.refusal) return null;

  const [field] = Object.values(item.refusal.fields);
  return (
    <View style={styles.card}>
      <Notice
        tone="danger"
        message={t('settings.refused.message', { label: item.label })}
        detail={field ? t(`fields.${field}`) : t(`errors.${item.refusal.code}`)}
      />
      <View style={styles.actions}>
        <Button
          variant="link"
          label={t('settings.refused.dismiss')}
          onPress={() => void outbox.dismiss(item)}
        />
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => void outbox.retry(item)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: space.sm,
    marginHorizontal: sizes.floatingMargin,
    borderRadius: radius.control,
    backgroundColor: tones.danger.ground,
    boxShadow: shadows.floating,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
