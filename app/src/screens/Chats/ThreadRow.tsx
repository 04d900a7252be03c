import { MINUTE, type Thread } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Tappable } from '../../components/Tappable';
import { useIsCramped } from '../../components/useIsCramped';
import { useSession } from '../../contexts/SessionContext';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOutboxItems } from '../../hooks/useOutbox';
import { refOf, unreadIn, withUnsent } from '../../services/threads';
import { space } from '../../styles/theme';
import { gistOf } from '../../utils/messageWording';

/** The last message in a line, and its time or, until it is sent, its state. */
function useLastLine(thread: Thread) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const { userId } = useSession();
  const stored = thread.lastMessage ? [thread.lastMessage] : [];
  const [last] = withUnsent(refOf(thread), stored, useOutboxItems());
  if (!last) return { line: t('messages.none') };

  const text = gistOf(t, last).replace(/\s+/g, ' ');
  const name = last.senderId === userId ? t('messages.you') : last.senderName;
  return {
    line:
      last.senderType === 'user' ? t('messages.from', { name, text }) : text,
    when: last.item
      ? t(`messages.states.${last.state}`)
      : format.timeOrDay(last.createdAt, now),
    failed: last.state === 'failed',
  };
}

interface Props {
  thread: Thread;
  name: string;
  face: ReactNode;
}

export function ThreadRow({ thread, name, face }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { line, when, failed } = useLastLine(thread);
  const { familyId, watchId } = thread;
  const isCramped = useIsCramped();
  const count = unreadIn(thread);

  return (
    <Tappable
      onPress={() => navigation.navigate('Thread', { familyId, watchId })}
      style={styles.row}
    >
      {!isCramped && face}
      <View style={styles.grow}>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={1} style={styles.grow}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={failed ? 'danger' : 'textSecondary'}
          >
            {when}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={count > 0 ? 'label' : 'detail'}
            color={count > 0 ? 'text' : 'textSecondary'}
            numberOfLines={isCramped ? 2 : 1}
            style={styles.grow}
          >
            {line}
          </AppText>
          <Badge count={count} spokenAs={t('messages.unread', { count })} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  line: {
    minHeight: 23,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  grow: { flex: 1 },
});
