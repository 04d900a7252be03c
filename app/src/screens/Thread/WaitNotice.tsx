import type { Message } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useClassMode } from '../../hooks/useClassMode';
import type { Child } from '../../hooks/useWatches';
import { useWatchLink } from '../../hooks/useWatchNow';

interface Props {
  child: Child;
  messages: Message[];
}

/** Why messages are not reaching the watch, and when they will. */
export function WaitNotice({ child, messages }: Props) {
  const { t } = useTranslation();
  const { link } = useWatchLink(child);
  const { inClass } = useClassMode(child);
  if (inClass) {
    const until = { time: inClass.end };
    return <Banner icon="book-open" message={t('messages.inClass', until)} />;
  }
  const someWait = messages.some(
    ({ senderType, state }) => senderType === 'user' && state === 'sent',
  );
  if (link !== 'offline' || !someWait) return null;
  return <Banner icon="watch" message={t('messages.watchAway')} />;
}
