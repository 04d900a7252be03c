import { DAY, LIMITS, MINUTE } from '@mitaine/contract';
import { activity } from './activity';

export const about = {
  group: 'Aide',
  title: 'À propos',
  version: 'Version {{version}}',
  support: {
    title: 'Soutien',
    detail: 'Notre équipe au Québec',
    emergency: 'En cas d’urgence, composez le 911.',
    intro:
      'Notre équipe est au Québec et répond en français et en anglais. Nous ne vous demanderons jamais votre mot de passe.',
    call: 'Nous appeler',
    write: 'Nous écrire',
    cannotOpen:
      'Ce téléphone n’a pas pu l’ouvrir. Essayez avec une autre application ou un autre appareil.',
    questions: 'Questions fréquentes',
    oldPosition: {
      question: 'Pourquoi le repère est-il gris?',
      answer:
        'La position n’est pas récente. La montre est peut-être éteinte, déchargée ou sans réseau. Le repère se met à jour dès qu’elle se reconnecte.',
    },
    noAlerts: {
      question: 'Pourquoi est-ce que je ne reçois pas d’alertes?',
      answer:
        'Vérifiez que votre téléphone autorise les notifications de Mitaine. Pour un SOS, un admin de la famille doit aussi vous nommer contact d’urgence.',
    },
    lostPhone: {
      question: 'Et si je perds mon téléphone?',
      answer:
        'Connectez-vous sur un autre, puis déconnectez le téléphone perdu dans Réglages, sous Téléphones connectés.',
    },
  },
  credits: {
    title: 'Données et crédits',
    map: {
      title: 'Carte',
      credit: 'Google Maps. Données cartographiques ©\u00A0Google.',
    },
    addresses: {
      title: 'Adresses',
      credit:
        'Adapté de Statistique Canada, Répertoire national des adresses. Cela ne constitue pas une approbation de ce produit par Statistique Canada. Contient des renseignements visés par la Licence du gouvernement ouvert – Yukon. Adresses municipales\u00A0: données ouvertes des villes, dont Québec et Laval, CC\u00A0BY\u00A04.0.',
    },
    cities: {
      title: 'Villes et villages',
      credit: 'GeoNames (geonames.org), CC\u00A0BY\u00A04.0.',
    },
    postalAreas: {
      title: 'Régions postales',
      credit: 'AggData (aggdata.com).',
    },
    type: {
      title: 'Police et icônes',
      credit: 'Inter, licence SIL Open Font. Feather, licence MIT.',
    },
  },
};

export const privacyInfo = {
  group: 'Vos données',
  title: 'Vie privée',
  detail: 'Ce que nous gardons, et qui y a accès',
  summary:
    'Ni publicité ni suivi publicitaire. Vous décidez qui voit votre enfant.',
  collected: {
    title: 'Ce que nous recueillons, et pourquoi',
    you: 'Sur vous\u00A0: votre nom, votre courriel, votre langue, vos choix et le nom de vos téléphones, pour gérer votre compte et vous alerter. L’application ne lit jamais la position ni le carnet d’adresses de votre téléphone.',
    child:
      'Sur votre enfant, avec le consentement d’un parent ou d’un tuteur\u00A0: prénom, année de naissance, photo facultative, ainsi que le numéro, les positions, la pile et les SOS de la montre, pour que la famille sache où se trouve votre enfant.',
    family:
      'Sur votre famille\u00A0: ses membres, zones, contacts, horaires, alarmes et messages, et la liste des appels. Les appels ne sont jamais enregistrés, et personne ne peut écouter par la montre sans que l’enfant réponde.',
  },
  kept: {
    title: 'Durée de conservation',
    places: `Les positions et les arrêts sont gardés ${LIMITS.historyMs / DAY}\u00A0jours; les alertes, ${LIMITS.alertLifeMs / DAY}\u00A0jours; le journal d’activité, ${LIMITS.activityMs / DAY}\u00A0jours. Ces données sont ensuite effacées.`,
    rest: 'Les messages et les réglages restent jusqu’à la dissociation de la montre ou à la suppression du compte, qui les effacent aussitôt.',
  },
  seen: {
    title: 'Qui y a accès',
    location: `Seules les personnes invitées par un admin entrent dans la famille. La position est vue par les admins et par les membres qu’ils autorisent. Après un SOS, les contacts d’urgence voient d’où il a été lancé, et la position de l’enfant pendant ${LIMITS.sosWindowMs / MINUTE}\u00A0minutes.`,
    log: activity.told,
    messages:
      'Aucun autre membre ne peut lire votre conversation avec l’enfant. Le groupe Famille est lu par ses adultes, à partir du jour où chacun s’y joint.',
  },
  hosted: {
    title: 'Où tout est conservé',
    where:
      'Sur nos serveurs, au Canada. Nous ne vendons jamais vos données et ne les communiquons jamais à des fins publicitaires.',
    how: 'Elles circulent chiffrées entre l’application, la montre et nos serveurs. Les messages, les messages vocaux et les photos sont aussi conservés chiffrés, avec des clés que nous détenons.',
  },
  others: {
    title: 'Ce que Google et Apple reçoivent',
    map: 'Google dessine la carte. Il reçoit l’adresse Internet de votre téléphone, des détails techniques sur l’appareil et le secteur que vous regardez, souvent celui où se trouve votre enfant. Nous ne lui donnons ni nom, ni zone, ni recherche.',
    scanner:
      'Sur Android, un lecteur de Google lit le code QR de la montre. Il transmet à Google des détails techniques sur l’appareil et sur son utilisation, jamais l’image ni le code.',
    push: 'Les notifications passent par Apple ou Google, et les courriels, par votre fournisseur. On y trouve des prénoms, l’événement, son heure et le nom d’une zone\u00A0: jamais de coordonnées, d’adresse ni de texte de message.',
    abroad:
      'Ces entreprises peuvent traiter ce qu’elles reçoivent hors du Québec et du Canada.',
  },
  rights: {
    title: 'Vos droits',
    settings:
      'Dans Réglages, vous pouvez en tout temps obtenir une copie de vos données, les corriger, retirer votre consentement en dissociant la montre ou supprimer votre compte.',
    complain:
      'Pour une question ou une plainte, écrivez à la personne responsable, ci-dessous. Vous pouvez aussi vous adresser à la Commission d’accès à l’information du Québec ou au Commissariat à la protection de la vie privée du Canada.',
  },
  officer: 'Responsable de la protection des renseignements personnels',
};
