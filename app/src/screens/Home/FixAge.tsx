import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { WatchNow } from '../../components/child/useWatchNow';
import { useFormat } from '../../utils/useFormat';

interface Props {
  watch: WatchNow;
  seesLocation: boolean;
}

/** When the position was recorded, or why there is none. */
export function FixAge({
  watch: { position, fresh, now },
  seesLocation,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!position) {
    const reason = seesLocation ? 'waiting' : 'hidden';
    return (
      <>
        <AppText variant="label">{t(`home.${reason}`)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t(`home.${reason}Help`)}
        </AppText>
      </>
    );
  }
  return fresh ? (
    <AppText variant="detail" color="textSecondary">
      {t('home.fresh', { time: format.time(position.recordedAt) })}
    </AppText>
  ) : (
    <AppText variant="label">
      {t('home.stale', { when: format.moment(position.recordedAt, now) })}
    </AppText>
  );
}
