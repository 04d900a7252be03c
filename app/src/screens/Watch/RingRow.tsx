import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useClassMode } from '../../hooks/useClassMode';
import { useRing } from '../../hooks/useRing';
import { useWatchStatus, type Child } from '../../hooks/useWatches';

export function RingRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { online } = useWatchStatus(child);
  const { inClass } = useClassMode(child);
  const { state, sending, failure, ring } = useRing(child);

  function outcome() {
    if (inClass) return t('ring.inClass', { time: inClass.end });
    if (failure) return t(`errors.${failure}`);
    if (sending) return t('ring.pending');
    if (state === 'pending' && !online) return t('ring.away');
    return state && t(`ring.${state}`);
  }
  const message = outcome();
  const hasFailed = !inClass && (!!failure || state === 'failed');

  return (
    <ListRow
      icon="volume-2"
      tint={inClass ? 'slate' : 'purple'}
      title={t('ring.title')}
      chevron={false}
      onPress={inClass ? undefined : ring}
    >
      {!!message && (
        <AppText
          aria-live="polite"
          variant="detail"
          color={hasFailed ? 'danger' : 'textSecondary'}
        >
          {message}
        </AppText>
      )}
    </ListRow>
  );
}
