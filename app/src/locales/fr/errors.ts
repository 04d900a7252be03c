import { LIMITS, type ErrorCode, type FieldCode } from '@mitaine/contract';

export const errors: Record<ErrorCode | 'offline', string> = {
  offline:
    'Une connexion est nécessaire. Vérifiez votre réseau, puis réessayez.',
  invalid_input: 'Certains renseignements sont à corriger.',
  malformed_body: 'La demande n’a pas pu être lue. Réessayez.',
  not_a_clip: 'Cet enregistrement est vide ou incomplet.',
  clip_too_long: `Un message vocal dure au plus ${LIMITS.voiceSeconds} secondes.`,
  not_a_photo: 'Ce fichier n’est pas une photo JPEG, PNG ou WebP complète.',
  unauthorized: 'Votre session est terminée. Reconnectez-vous.',
  wrong_credentials: 'Le courriel ou le mot de passe est incorrect.',
  forbidden:
    'Vous n’avez pas cette autorisation. Adressez-vous à un admin de la famille.',
  not_found: 'Cet élément n’existe plus.',
  already_member: 'Cette personne fait déjà partie de la famille.',
  already_invited:
    'Cette adresse a déjà une invitation. Vous pouvez la renvoyer à partir de la liste.',
  unknown_invite:
    'Cette invitation n’est plus valide. Cherchez un courriel plus récent, ou demandez-en une nouvelle.',
  wrong_account:
    'Cette invitation est destinée à un autre compte. Connectez-vous avec l’adresse qui l’a reçue.',
  invite_expired:
    'Cette invitation a expiré. Un admin de la famille peut en envoyer une nouvelle.',
  invite_used: 'Cette invitation a déjà été utilisée.',
  member_limit:
    'La famille est complète. Retirez d’abord un membre ou une invitation.',
  last_admin:
    'La famille doit garder un admin permanent. Nommez d’abord un autre admin.',
  last_emergency_contact:
    'Quelqu’un doit toujours recevoir les SOS. Nommez d’abord un autre contact d’urgence permanent.',
  unknown_watch:
    'Aucune montre ne correspond à cet IMEI et à ce code. Vérifiez-les au dos de la montre.',
  email_taken: 'Un compte utilise déjà ce courriel.',
  confirm_email_first:
    'Confirmez d’abord l’adresse qui a reçu votre invitation, avec le lien que nous y avons envoyé.',
  already_paired: 'Cette montre est déjà jumelée',
  pairing_closed:
    'Cette montre a déjà servi. Pour confirmer que vous l’avez en main, touchez Jumeler sur son écran, puis réessayez dans les 10 minutes.',
  contact_limit: `La montre contient au plus ${LIMITS.contactsPerWatch} contacts. Supprimez-en un pour en ajouter un autre.`,
  schedule_limit: `La montre contient au plus ${LIMITS.schedulesPerWatch} horaires. Supprimez-en un pour en ajouter un autre.`,
  days_off_limit: `La montre contient au plus ${LIMITS.daysOffPerWatch} congés. Supprimez-en un pour en ajouter un autre.`,
  arrival_limit: `Une montre a au plus ${LIMITS.arrivalsPerWatch} arrivées prévues. Supprimez-en une pour en ajouter une autre.`,
  alarm_limit: `La montre contient au plus ${LIMITS.alarmsPerWatch} alarmes. Supprimez-en une pour en ajouter une autre.`,
  media_limit:
    'Vous avez atteint la limite de photos et de messages vocaux sur 30 jours. Vous pouvez toujours écrire et appeler.',
  sos_open: 'Un vrai SOS attend une réponse. Prenez-le d’abord en charge.',
  watch_busy:
    'Un autre appel est en cours sur la montre. Réessayez dans un instant.',
  wrong_call_state: 'Cet appel est terminé ou a déjà été pris.',
  in_class: 'La montre est en mode classe. Réessayez après la classe.',
  watch_limit: `Une famille peut avoir au plus ${LIMITS.watchesPerFamily} montres.`,
  zone_limit: `Une famille peut avoir au plus ${LIMITS.zonesPerFamily} zones. Supprimez-en une d’abord.`,
  idempotency_mismatch:
    'Cette modification n’a pas pu être appliquée. Refaites-la.',
  too_large: 'Cet envoi est trop volumineux.',
  rate_limited: 'Trop de tentatives. Réessayez un peu plus tard.',
  server_error: 'Un problème est survenu de notre côté. Réessayez.',
  unavailable: 'Le service est momentanément indisponible. Réessayez.',
};

export const fields: Record<FieldCode, string> = {
  required: 'Ce champ est obligatoire.',
  invalid: 'Cette valeur n’est pas valide.',
  unknown_field: 'Ce champ n’est pas reconnu. Mettez l’application à jour.',
  out_of_range: 'Cette valeur dépasse les limites permises.',
  too_long: 'Ce texte est trop long.',
  message_too_long: `Un message compte au plus ${LIMITS.messageLength} caractères.`,
  name_too_long: `Utilisez au plus ${LIMITS.nameLength} caractères.`,
  already_member: 'Cette personne fait déjà partie de la famille.',
  already_invited:
    'Cette adresse a déjà une invitation. Vous pouvez la renvoyer à partir de la liste.',
  invalid_invite_link: 'Collez le lien complet du courriel d’invitation.',
  in_the_past: 'Choisissez un moment à venir.',
  invalid_email: 'Saisissez un courriel comme nom@exemple.ca.',
  email_taken: errors.email_taken,
  password_too_short: `Utilisez au moins ${LIMITS.passwordMinLength} caractères.`,
  password_too_long: `Utilisez au plus ${LIMITS.passwordMaxLength} caractères.`,
  wrong_password: 'Ce mot de passe est incorrect.',
  same_email: 'C’est déjà votre courriel.',
  wrong_code: 'Ce code est incorrect ou expiré.',
  wrong_name: 'Ce n’est pas le prénom de cet enfant.',
  invalid_imei: 'Vérifiez les 15 chiffres de l’IMEI.',
  invalid_pairing_code: 'Le code compte 6 lettres ou chiffres.',
  invalid_birth_year: `Saisissez l’année en 4 chiffres, pour un enfant de ${LIMITS.oldestChildYears} ans ou moins.`,
  invalid_phone:
    'Saisissez un numéro comme 514 555-0142, sans poste. Pour l’étranger, commencez par +.',
  video_needs_member:
    'La vidéo exige un contact lié à un membre de la famille.',
  not_a_member: 'Cette personne ne fait pas partie de la famille.',
  member_has_contact: 'Ce membre a déjà un contact sur cette montre.',
  label_too_long: `Utilisez au plus ${LIMITS.alarmLabelLength} caractères.`,
  invalid_time: 'Choisissez une heure de 00:00 à 23:59.',
  invalid_date: 'Choisissez une date du calendrier.',
  unknown_zone: 'Cette zone n’existe plus. Choisissez-en une autre.',
  invalid_weekdays: 'Choisissez au moins un jour de la semaine.',
  end_not_after_start: 'L’heure de fin doit suivre l’heure de début.',
  last_day_before_first: 'Le dernier jour ne peut pas précéder le premier.',
  day_has_passed: 'Cette date est déjà passée.',
  invalid_time_zone: 'Ce fuseau horaire n’est pas reconnu.',
  consent_required: 'Votre consentement est nécessaire pour jumeler la montre.',
};
