import { de, type Language, type PushText } from '@mitaine/contract';
import type { Letter } from '../../mail/letter';

export type Farewell = 'watch_unpaired' | 'family_ended';

interface Names {
  by: string;
  children: string[];
}

const inFrench = (by: string, children: string[]) => {
  const whose = new Intl.ListFormat('fr-CA').format(children.map(de));
  return {
    noSos: `Le SOS ${children.length > 1 ? 'des montres' : 'de la montre'} ${whose} ne fonctionne plus.`,
    watch_unpaired: {
      title: `La montre ${whose} a été dissociée`,
      cause: `${by} l’a dissociée.`,
      deleted:
        'Ses positions, arrêts, alertes, messages et réglages ont été supprimés. La montre s’efface dès qu’elle est connectée.',
    },
    family_ended: {
      title: `La famille ${de(by)} a été fermée`,
      cause: `${by} a supprimé son compte, et il ne restait aucun admin permanent.`,
      deleted:
        'Toutes les données de cette famille ont été supprimées. Vous gardez votre propre compte.',
    },
  };
};

const inEnglish: typeof inFrench = (by, children) => {
  const whose = new Intl.ListFormat('en-CA').format(
    children.map(name => `${name}’s`),
  );
  return {
    noSos: `SOS no longer works on ${whose} ${children.length > 1 ? 'watches' : 'watch'}.`,
    watch_unpaired: {
      title: `${whose} watch was unpaired`,
      cause: `${by} unpaired it.`,
      deleted:
        'Its positions, stops, alerts, messages and settings were deleted. The watch wipes itself as soon as it is connected.',
    },
    family_ended: {
      title: `${by}’s family was closed`,
      cause: `${by} deleted their account, and no permanent admin was left.`,
      deleted:
        'All of this family’s data was deleted. You keep your own account.',
    },
  };
};

const TEXTS = { fr: inFrench, en: inEnglish };

export function farewellPush(
  language: Language,
  type: Farewell,
  { by, children }: Names,
): PushText {
  const texts = TEXTS[language](by, children);
  const { title, cause } = texts[type];
  return {
    title,
    message: children.length > 0 ? `${texts.noSos} ${cause}` : cause,
  };
}

export function farewellMail(
  language: Language,
  type: Farewell,
  names: Names,
): Letter {
  const { title, message } = farewellPush(language, type, names);
  const { deleted } = TEXTS[language](names.by, names.children)[type];
  return { language, title, paragraphs: [message, deleted] };
}
