import type { Activity, ActivityDetails } from '@mitaine/contract';
import type { TFunction } from 'i18next';
import { activity as texts } from '../../locales/fr/activity';

/** A newer server may log what this version has no words for. */
const hasWords = <Texts extends object>(
  some: Texts,
  key: string,
): key is keyof Texts & string => key in some;

function whatChanged(
  t: TFunction,
  { setting = '', fields = [], zoneName }: ActivityDetails,
): string {
  if (zoneName) return t('activity.namedZone', { name: zoneName });
  const things = (setting === 'watches' ? fields : [setting])
    .filter(thing => hasWords(texts.things, thing))
    .map(thing => t(`activity.things.${thing}`));
  return things.join(', ') || t('activity.things.other');
}

export function sentenceOf(t: TFunction, entry: Activity): string {
  const { action, details } = entry;
  const names = {
    name: entry.userName ?? 'Mitaine',
    member: entry.memberName ?? '',
  };
  if (details.history) return t('activity.historyViewed', names);
  if (action !== 'setting_changed' && hasWords(texts.actions, action))
    return t(`activity.actions.${action}`, names);

  return t(`activity.verbs.${details.verb ?? 'changed'}`, {
    name: names.name,
    what: whatChanged(t, details),
  });
}
