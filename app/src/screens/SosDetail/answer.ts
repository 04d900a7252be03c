import type { TFunction } from 'i18next';
import type { KnownAlert } from '../../services/api/alerts';

/** Who acknowledged an SOS, in a few words. */
export function answerOf(sos: KnownAlert, t: TFunction): string {
  if (!sos.acknowledgedAt) return t('sos.open');
  const name = sos.acknowledgedByName;
  return name ? t('sos.acknowledgedBy', { name }) : t('sos.acknowledged');
}
