import type { Thread } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shortName } from '../../components/child/shortName';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useMarkRead, useMessages } from '../../hooks/useMessages';
import type { Child } from '../../hooks/useWatches';
import { space } from '../../styles/theme';
import { Composer } from './Composer';
import { Timeline } from './Timeline';
import { WaitNotice } from './WaitNotice';

interface Props {
  thread: Thread;
  child?: Child;
}

export function Conversation({ thread, child }: Props) {
  const { t } = useTranslation();
  const { messages, query } = useMessages(thread);
  useMarkRead(thread, messages);

  const invitation = child
    ? t('messages.empty.child', { name: shortName(child.childName) })
    : t('messages.empty.group');
  return (
    <>
      {messages.length > 0 ? (
        <Timeline
          messages={messages}
          namesSenders={thread.type === 'group'}
          older={query}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.blank}>
          <QueryView query={query}>
            {() => (
              <EmptyView
                icon="message-square"
                title={t('messages.none')}
                message={invitation}
              />
            )}
          </QueryView>
        </ScrollView>
      )}
      {child && <WaitNotice child={child} messages={messages} />}
      <Composer thread={thread} />
    </>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, paddingHorizontal: space.xl },
});
