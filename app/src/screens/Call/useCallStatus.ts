import { SECOND } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import type { ShownCall } from '../../contexts/CallContext';
import { useNow } from '../../hooks/useNow';
import { clipLength } from '../../utils/messageWording';

/** Where the call stands, in a few words, or how long it has lasted. */
export function useCallStatus({ call, view }: ShownCall): string {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const { stage, outcome, answeredAt } = view;
  if (stage === 'over') return t(`calls.outcome.${outcome ?? 'ended'}`);
  if (stage === 'incoming') return t(`calls.incoming.${call.media}`);
  if (stage !== 'active') return t(`calls.stage.${stage}`);
  const elapsedMs = answeredAt ? now - Date.parse(answeredAt) : 0;
  return clipLength(Math.max(0, elapsedMs / SECOND));
}
