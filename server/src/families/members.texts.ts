import type { Language } from '@mitaine/contract';
import type { Letter } from '../mail/letter';

interface Names {
  name: string;
  by: string;
}

const inFrench = ({ name, by }: Names) =>
  ({
    member_joined: [
      `${name} fait maintenant partie de la famille`,
      `${name} a accepté l’invitation envoyée par ${by}.`,
      `Pour appeler un enfant, ${name} doit être dans les contacts de sa montre. Un admin peut l’y ajouter sous Montre, puis Contacts.`,
    ],
    member_promoted: [
      `${name} est maintenant admin`,
      `${by} a donné le rôle d’admin à ${name}, qui voit la position et peut modifier les réglages et les membres.`,
    ],
    member_demoted: [
      `${name} n’est plus admin`,
      `${by} a retiré le rôle d’admin à ${name}, qui reste membre de la famille.`,
    ],
    member_removed: [
      `${name} ne fait plus partie de la famille`,
      `${by} a retiré ${name} de la famille. Son accès a pris fin aussitôt.`,
    ],
    member_left: [
      `${name} a quitté la famille`,
      `${name} ne voit plus les enfants et ne reçoit plus leurs SOS.`,
    ],
    access_ended: [
      `${name} n’a plus accès à la famille`,
      'Son accès temporaire a pris fin au moment prévu.',
    ],
  }) as const;

export type MailedAction = keyof ReturnType<typeof inFrench>;

const inEnglish = ({
  name,
  by,
}: Names): Record<MailedAction, [title: string, ...paragraphs: string[]]> => ({
  member_joined: [
    `${name} has joined the family`,
    `${name} accepted the invitation from ${by}.`,
    `To call a child, ${name} must be in that watch’s contacts. An admin can add them under Watch, then Contacts.`,
  ],
  member_promoted: [
    `${name} is now an admin`,
    `${by} made ${name} an admin. Admins see the location, and can change settings and members.`,
  ],
  member_demoted: [
    `${name} is no longer an admin`,
    `${by} took the admin role from ${name}, who is still in the family.`,
  ],
  member_removed: [
    `${name} was removed from the family`,
    `${by} removed ${name}, whose access ended at once.`,
  ],
  member_left: [
    `${name} has left the family`,
    `${name} no longer sees the children or receives their SOS.`,
  ],
  access_ended: [
    `${name} no longer has access to the family`,
    'Their temporary access ended at the time that was set.',
  ],
});

const TEXTS = {
  fr: {
    news: inFrench,
    takeOver:
      'Il ne restait aucun contact d’urgence permanent\u00A0: les admins reçoivent maintenant les SOS.',
    footnote:
      'Chaque admin reçoit cet avis. La liste des membres est dans Mitaine, sous Montre, puis Membres de la famille.',
  },
  en: {
    news: inEnglish,
    takeOver:
      'No permanent emergency contact was left, so the admins now receive SOS alerts.',
    footnote:
      'Every admin gets this notice. The list of members is in Mitaine, under Watch, then Family members.',
  },
};

export function memberMail(
  language: Language,
  action: MailedAction,
  names: Names,
  adminsTakeOver = false,
): Letter {
  const { news, takeOver, footnote } = TEXTS[language];
  const [title, ...account] = news(names)[action];
  const paragraphs = adminsTakeOver ? [...account, takeOver] : account;
  return { language, title, paragraphs, footnote };
}
