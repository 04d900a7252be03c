import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useIsCramped } from '../../components/useIsCramped';
import { useSession } from '../../contexts/SessionContext';
import type { ShownMessage } from '../../services/threads';
import { bubbles, colors, radius, space } from '../../styles/theme';
import { gistOf } from '../../utils/messageWording';
import { EntryStatus } from './EntryStatus';
import { SharedPhoto } from './SharedPhoto';
import { VoiceClip } from './VoiceClip';

const TAIL_RADIUS = 4;

function Content({ message, mine }: { message: ShownMessage; mine: boolean }) {
  const { t } = useTranslation();
  if (message.kind === 'photo') return <SharedPhoto message={message} />;
  if (message.kind === 'voice') {
    return <VoiceClip message={message} mine={mine} />;
  }
  const ink = mine ? 'onColor' : 'text';
  return (
    <View style={styles.words}>
      {!!message.callMedia && (
        <Icon name="phone-missed" size={18} color={colors[ink]} />
      )}
      <AppText selectable color={ink} style={styles.text}>
        {gistOf(t, message)}
      </AppText>
    </View>
  );
}

interface Props {
  message: ShownMessage;
  /** The day that this message is the first of. */
  day?: string;
  named: boolean;
}

export const Entry = memo(function Entry({ message, day, named }: Props) {
  const mine = useSession().userId === message.senderId;
  const isCramped = useIsCramped();
  return (
    <View testID="message" style={styles.entry}>
      {!!day && (
        <AppText
          variant="caption"
          color="textSecondary"
          center
          style={styles.day}
        >
          {day}
        </AppText>
      )}
      <View style={[styles.side, mine && styles.mySide]}>
        {named && !mine && (
          <AppText
            variant="chip"
            color="primary"
            numberOfLines={1}
            style={styles.sender}
          >
            {message.senderName}
          </AppText>
        )}
        <View
          style={[
            styles.bubble,
            isCramped && styles.wide,
            mine ? styles.mine : styles.theirs,
            message.item && styles.unsent,
          ]}
        >
          <Content message={message} mine={mine} />
        </View>
        <EntryStatus message={message} mine={mine} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { paddingBottom: space.md },
  day: { paddingTop: space.sm, paddingBottom: space.lg },
  side: { alignItems: 'flex-start', gap: space.xs },
  mySide: { alignItems: 'flex-end' },
  sender: { maxWidth: '80%', paddingHorizontal: space.xs },
  bubble: { maxWidth: '80%', borderRadius: radius.bubble, overflow: 'hidden' },
  wide: { maxWidth: '94%' },
  mine: { backgroundColor: bubbles.mine, borderBottomRightRadius: TAIL_RADIUS },
  theirs: {
    backgroundColor: bubbles.theirs,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  unsent: { backgroundColor: bubbles.unsent },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
  },
  text: { flexShrink: 1 },
});
