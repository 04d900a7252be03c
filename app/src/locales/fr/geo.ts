export const geo = {
  search: 'Chercher une adresse',
  placeholder: 'Adresse ou code postal',
  clear: 'Effacer la recherche',
  searching: 'Recherche en cours…',
  none: 'Aucun résultat. Essayez la ville ou le code postal, puis touchez la carte.',
  offline: 'La recherche demande une connexion. Vous pouvez toucher la carte.',
  failed: 'La recherche ne répond pas. Réessayez, ou touchez la carte.',
  near: 'Près du {{address}}',
};
