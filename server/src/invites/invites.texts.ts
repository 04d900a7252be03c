import {
  DAY,
  LIMITS,
  may,
  type Language,
  type Standing,
} from '@mitaine/contract';
import type { Letter } from '../mail/letter';
import { firstName } from '../push/push';

/** It shows no child, address or last name, since a mail or its link can reach a stranger. */
interface Invitation extends Standing {
  inviterName: string;
  language: Language;
}

const DAYS = LIMITS.inviteLifeMs / DAY;
const RIGHTS_TOLD = ['belong', 'seeLocation', 'receiveSos', 'manage'] as const;

const TEXTS = {
  fr: {
    title: (name: string) => `${name} vous invite dans sa famille sur Mitaine`,
    about:
      'Mitaine est l’application qui relie une famille à la montre de son enfant.',
    youCan: 'Vous pourrez',
    belong: 'écrire à la famille',
    seeLocation: 'voir où sont les enfants',
    receiveSos: 'recevoir les SOS',
    manage: 'gérer les montres et les membres',
    onYourPhone:
      'Ouvrez ce courriel sur le téléphone où se trouve l’application Mitaine.',
    signIn:
      'Dans l’application, connectez-vous ou créez votre compte avec l’adresse qui a reçu l’invitation.',
    see: 'Voir l’invitation',
    open: 'Ouvrir dans Mitaine',
    lasts: `Ce lien sert une seule fois, pendant ${DAYS} jours au plus. Ne le transférez à personne. Vous ne savez pas qui vous invite? Ignorez ce courriel.`,
    noApp:
      'Rien ne s’ouvre? Installez Mitaine sur votre téléphone, puis revenez ici. Vous pouvez aussi y toucher «\u00a0J’ai reçu une invitation\u00a0» et coller l’adresse de cette page.',
    invite_expired: [
      'Cette invitation a expiré',
      'Demandez à la personne qui vous l’a envoyée de la renvoyer.',
    ],
    invite_used: [
      'Cette invitation a déjà été utilisée',
      'Si c’était vous, ouvrez Mitaine et connectez-vous.',
    ],
    unknown_invite: [
      'Cette invitation n’est plus valide',
      'Elle a été annulée ou remplacée. Cherchez un courriel plus récent, ou demandez-en une nouvelle.',
    ],
  },
  en: {
    title: (name: string) => `${name} invites you to their family on Mitaine`,
    about: 'Mitaine is the app that links a family to their child’s watch.',
    youCan: 'You will be able to',
    belong: 'write to the family',
    seeLocation: 'see where the children are',
    receiveSos: 'receive SOS alerts',
    manage: 'manage the watches and the members',
    onYourPhone: 'Open this email on the phone that has Mitaine.',
    signIn:
      'In the app, sign in or create your account with the address that received the invitation.',
    see: 'See the invitation',
    open: 'Open in Mitaine',
    lasts: `This link works once, for ${DAYS} days at most. Never forward it. Don’t know this person? You can ignore this email.`,
    noApp:
      'Nothing opens? Install Mitaine on your phone, then come back here. You can also tap “I was invited” in the app and paste this page’s address.',
    invite_expired: [
      'This invitation has expired',
      'Ask the person who invited you to send it again.',
    ],
    invite_used: [
      'This invitation was already used',
      'If that was you, open Mitaine and sign in.',
    ],
    unknown_invite: [
      'This invitation is no longer valid',
      'It was cancelled or replaced. Look for a newer email, or ask for a new one.',
    ],
  },
} as const;

function whatTheyCanDo(invitation: Invitation): string {
  const texts = TEXTS[invitation.language];
  const abilities = RIGHTS_TOLD.filter(right => may(invitation, right)).map(
    right => texts[right],
  );
  return `${texts.youCan} ${new Intl.ListFormat(invitation.language).format(abilities)}.`;
}

export function invitationMail(invitation: Invitation, url: string): Letter {
  const { language, inviterName } = invitation;
  const texts = TEXTS[language];
  return {
    language,
    title: texts.title(firstName(inviterName)),
    paragraphs: [texts.about, whatTheyCanDo(invitation), texts.onYourPhone],
    action: { label: texts.see, url },
    footnote: texts.lasts,
  };
}

export function invitationPage(invitation: Invitation, url: string): Letter {
  const { language, inviterName } = invitation;
  const texts = TEXTS[language];
  return {
    language,
    title: texts.title(firstName(inviterName)),
    paragraphs: [whatTheyCanDo(invitation), texts.signIn],
    action: { label: texts.open, url },
    footnote: texts.noApp,
  };
}

export function deadInvitationPage(
  language: Language,
  fault: 'invite_expired' | 'invite_used' | 'unknown_invite',
): Letter {
  const [title, advice] = TEXTS[language][fault];
  return { language, title, paragraphs: [advice] };
}
