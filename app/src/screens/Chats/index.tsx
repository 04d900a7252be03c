import { useTranslation } from 'react-i18next';
import { ChildPortrait } from '../../components/child/ChildPortrait';
import { GroupPortrait } from '../../components/GroupPortrait';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/states/QueryView';
import { useIsCramped } from '../../components/useIsCramped';
import { useAccount } from '../../contexts/AccountContext';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useThreads } from '../../hooks/useThreads';
import { groupName } from '../../utils/messageWording';
import { ThreadRow } from './ThreadRow';

const PORTRAIT = 48;

export function ChatsScreen() {
  const { t } = useTranslation();
  const { me } = useAccount();
  const { watches } = useChosenChild();
  const isCramped = useIsCramped();
  return (
    <Page variant="tab" title={t('messages.title')}>
      <QueryView query={useThreads()}>
        {threads => (
          <>
            <ListGroup title={t('messages.children')}>
              {watches.map(child => {
                const { id, childName: name } = child;
                const thread = threads.find(({ watchId }) => watchId === id);
                const face = <ChildPortrait child={child} size={PORTRAIT} />;
                return thread ? (
                  <ThreadRow key={id} thread={thread} name={name} face={face} />
                ) : (
                  <ListRow
                    key={id}
                    leading={!isCramped && face}
                    title={name}
                    detail={t('messages.closed.notAContact', { name })}
                  />
                );
              })}
            </ListGroup>
            <ListGroup title={t('messages.adults')}>
              {threads
                .filter(({ type }) => type === 'group')
                .map(thread => (
                  <ThreadRow
                    key={thread.id}
                    thread={thread}
                    name={groupName(t, me, thread.familyId)}
                    face={<GroupPortrait size={PORTRAIT} />}
                  />
                ))}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Page>
  );
}
