import { accounts } from './010-accounts';
import { watches } from './020-watches';
import { members } from './030-members';
import { push } from './040-push';
import { alerts } from './050-alerts';
import { zones } from './060-zones';
import { watchSettings } from './070-watch-settings';
import { messages } from './080-messages';
import { calls } from './090-calls';
import { history } from './100-history';
import { geo } from './110-geo';
import { privacy } from './120-privacy';
import { phoneNames } from './130-phone-names';
import { watchfulness } from './140-watchfulness';
import { assurance } from './150-assurance';
import { unusedApps } from './160-unused-apps';

/** In order of name. They only go forward: a released one is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '010-accounts': accounts,
  '020-watches': watches,
  '030-members': members,
  '040-push': push,
  '050-alerts': alerts,
  '060-zones': zones,
  '070-watch-settings': watchSettings,
  '080-messages': messages,
  '090-calls': calls,
  '100-history': history,
  '110-geo': geo,
  '120-privacy': privacy,
  '130-phone-names': phoneNames,
  '140-watchfulness': watchfulness,
  '150-assurance': assurance,
  '160-unused-apps': unusedApps,
};
