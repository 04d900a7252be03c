export const geo = {
  search: 'Chercher une adresse',
  placeholder: 'Adresse ou code postal',
  shortPlaceholder: 'Adresse',
  clear: 'Effacer la recherche',
  searching: 'Recherche en cours…',
  none: 'Rien pour l’instant. Complétez l’adresse, essayez le code postal ou touchez la carte.',
  offline: 'La recherche demande une connexion. Vous pouvez toucher la carte.',
  failed: 'La recherche ne répond pas. Réessayez, ou touchez la carte.',
  near: 'Près du {{address}}',
};
