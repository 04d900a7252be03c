export const alarms = {
  title: 'Alarmes',
  titleOf: 'Alarmes {{name, de}}',
  next: 'Prochaine\u00A0: {{label}}, {{when}}',
  allOff: 'Aucune alarme active',
  none: 'Aucune alarme',
  noneHelp:
    'Avec une alarme, la montre rappelle un repas, les devoirs ou une activité.',
  add: 'Ajouter une alarme',
  new: 'Nouvelle alarme',
  edit: 'Modifier l’alarme',
  deleteMessage: 'Cette alarme ne sonnera plus sur la montre.',
  label: 'Titre',
  labelHint: 'La montre l’affiche quand elle sonne.',
  time: 'Heure',
  timeHint: 'En mode classe, l’alarme s’affiche sans sonner.',
  category: 'Catégorie',
  categories: {
    meal: 'Repas',
    homework: 'Devoirs',
    activity: 'Activité',
  },
};
