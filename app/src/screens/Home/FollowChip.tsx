import { LIMITS, SECOND, type Position } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useFollow } from '../../hooks/useFollow';
import { useNow } from '../../hooks/useNow';
import type { Child } from '../../hooks/useWatches';

const PATIENCE_MS = 3 * LIMITS.followEveryMs;

export function FollowChip({ child }: { child: Child }) {
  const follow = useFollow(child);
  return follow && <Countdown {...follow} />;
}

/** Says "Following" only while fixes really come. */
function Countdown({ untilMs, trail }: { untilMs: number; trail: Position[] }) {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const latest = trail.at(-1);
  const flows = !!latest && now - Date.parse(latest.recordedAt) <= PATIENCE_MS;
  const left = Math.min(
    Math.max(Math.floor((untilMs - now) / SECOND), 0),
    LIMITS.followMinutes * 60,
  );
  return (
    <Chip
      icon={flows ? 'navigation' : 'clock'}
      tone={flows ? 'info' : 'warning'}
      label={t(flows ? 'follow.running' : 'follow.waiting', {
        minutes: Math.floor(left / 60),
        seconds: String(left % 60).padStart(2, '0'),
      })}
    />
  );
}
