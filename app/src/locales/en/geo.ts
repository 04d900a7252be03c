import type { geo as fr } from '../fr/geo';

export const geo: typeof fr = {
  search: 'Search for an address',
  placeholder: 'Address or postal code',
  shortPlaceholder: 'Address',
  clear: 'Clear the search',
  searching: 'Searching…',
  none: 'No match yet. Finish the address, try the postal code or tap the map.',
  offline: 'Search needs a connection. You can tap the map instead.',
  failed: 'Search is not answering. Try again, or tap the map.',
  near: 'Near {{address}}',
};
