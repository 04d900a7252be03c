import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useSession } from '../../contexts/SessionContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import type { OutboxItem } from '../../services/outbox/edit';
import type { ShownMessage } from '../../services/threads';
import { colors, space } from '../../styles/theme';

function Refused({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const ask = useConfirm();

  async function discard() {
    const confirmed = await ask({
      title: t('messages.discard.title'),
      message: t('messages.discard.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await outbox.dismiss(item);
  }

  const { code = 'server_error', fields = {} } = item.refusal ?? {};
  const [field] = Object.values(fields);
  const reason = field ? t(`fields.${field}`) : t(`errors.${code}`);
  return (
    <>
      <AppText role="alert" variant="caption" color="danger" style={styles.why}>
        {`${t('messages.states.failed')} · ${reason}`}
      </AppText>
      <View style={styles.status}>
        <Button variant="link" label={t('common.delete')} onPress={discard} />
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => void outbox.retry(item)}
        />
      </View>
    </>
  );
}

interface Props {
  message: ShownMessage;
  mine: boolean;
}

/** Under a bubble: its time and, for the user's own, how far it has got. */
export function EntryStatus({ message, mine }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { item, state, kind, createdAt } = message;
  if (item?.refusal) return <Refused item={item} />;

  const words = [
    !item && format.time(createdAt),
    mine && kind !== 'missed_call' && t(`messages.states.${state}`),
  ];
  return (
    <View style={styles.status}>
      {item && <Icon name="clock" size={12} color={colors.textSecondary} />}
      <AppText variant="tiny" color="textSecondary">
        {words.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  why: { maxWidth: '80%', textAlign: 'right' },
});
