export const follow = {
  start: 'Suivre',
  stop: 'Arrêter',
  stopSpoken: 'Arrêter le suivi',
  running: 'Suivi · encore {{minutes}} min {{seconds}} s',
  waiting: 'Suivi : en attente de la montre · {{minutes}} min {{seconds}} s',
};
