export const classMode = {
  title: 'Mode classe',
  titleOf: 'Mode classe {{name, de}}',
  effect: 'Seuls le SOS et les contacts d’urgence passent.',
  until: 'En classe jusqu’à {{time}}',
  next: 'Prochain\u00A0: {{when}}',
  lifted: 'Suspendu par un SOS jusqu’à {{time}}',
  off: 'Désactivé',
  noneActive: 'Aucun horaire actif',
  schedules: 'Horaires',
  none: 'Aucun horaire',
  noneHelp: 'Sans horaire, la montre peut sonner à l’école.',
  add: 'Ajouter un horaire',
  new: 'Nouvel horaire',
  edit: 'Modifier l’horaire',
  deleteMessage: 'Cet horaire ne mettra plus la montre en mode classe.',
  wholeDay: 'Nous suggérons toute la journée d’école.',
  wholeDayWhy:
    'Les écoles du Québec interdisent ces appareils du début à la fin des cours, récréations et dîner compris.',
  start: 'Début',
  end: 'Fin',
};

export const daysOff = {
  title: 'Congés',
  today: 'Pas d’école aujourd’hui',
  inRange: 'Un congé ci-dessous est en cours.',
  unnamed: 'Congé',
  add: 'Ajouter un congé',
  new: 'Nouveau congé',
  edit: 'Modifier le congé',
  deleteMessage: 'Ces jours redeviendront des jours d’école.',
  label: 'Nom (facultatif)',
  labelExample: 'Semaine de relâche',
  firstDay: 'Premier jour',
  lastDay: 'Dernier jour',
  effect:
    'Le mode classe et les arrivées prévues sont suspendus ces jours-là. Les alarmes sonnent quand même.',
};
