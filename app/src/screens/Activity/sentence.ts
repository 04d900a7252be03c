import type { Activity } from '@mitaine/contract';
import type { TFunction } from 'i18next';
import { activity as texts } from '../../locales/fr/activity';

/** A newer server may log what this version has no words for. */
const hasWords = <Texts extends object>(
  some: Texts,
  key: string,
): key is keyof Texts & string => key in some;

export function sentenceOf(t: TFunction, entry: Activity): string {
  const { action, details } = entry;
  const { setting = '', verb = 'changed', fields = [] } = details;
  const names = {
    name: entry.userName ?? 'Mitaine',
    member: entry.memberName ?? '',
  };
  if (details.history) return t('activity.historyViewed', names);
  if (action !== 'setting_changed' && hasWords(texts.actions, action))
    return t(`activity.actions.${action}`, names);

  const things = (setting === 'watches' ? fields : [setting])
    .filter(thing => hasWords(texts.things, thing))
    .map(thing => t(`activity.things.${thing}`));
  return t(`activity.verbs.${verb}`, {
    name: names.name,
    what: things.join(', ') || t('activity.things.other'),
  });
}
