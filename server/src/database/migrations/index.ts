import { accounts } from './010-accounts';
import { watches } from './020-watches';
import { members } from './030-members';
import { zones } from './060-zones';
import { alerts } from './050-alerts';
import { watchSettings } from './070-watch-settings';
import { push } from './040-push';
import { history } from './100-history';
import { calls } from './090-calls';
import { privacy } from './120-privacy';
import { assurance } from './150-assurance';
import { geo } from './110-geo';
import { watchfulness } from './140-watchfulness';
import { messages } from './080-messages';
import { phoneNames } from './130-phone-names';

/** In order of name. They only go forward: a released one is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '010-accounts': accounts,
  '130-phone-names': phoneNames,
  '020-watches': watches,
  '030-members': members,
  '060-zones': zones,
  '050-alerts': alerts,
  '070-watch-settings': watchSettings,
  '040-push': push,
  '100-history': history,
  '090-calls': calls,
  '120-privacy': privacy,
  '150-assurance': assurance,
  '110-geo': geo,
  '140-watchfulness': watchfulness,
  '080-messages': messages,
};
