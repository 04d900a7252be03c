/** Each kind of street as it is written in full, then its abbreviations. */
export const FRENCH_TYPES = [
  ['Rue'],
  ['Avenue', 'av', 'ave'],
  ['Boulevard', 'boul', 'blvd', 'bd', 'bl'],
  ['Chemin', 'ch'],
  ['Route', 'rte'],
  ['Rang', 'rg'],
  ['Place', 'pl'],
  ['Montée', 'mtee'],
  ['Croissant', 'crois'],
  ['Terrasse', 'tsse'],
  ['Côte'],
  ['Carré', 'car'],
  ['Impasse', 'imp'],
  ['Allée'],
  ['Promenade', 'prom'],
  ['Autoroute', 'aut'],
  ['Ruelle', 'rle'],
] as const;

export const ENGLISH_TYPES = [
  ['Street', 'st'],
  ['Road', 'rd'],
  ['Drive', 'dr'],
  ['Lane', 'ln'],
  ['Court', 'crt', 'ct'],
  ['Crescent', 'cres'],
  ['Highway', 'hwy'],
  ['Terrace', 'terr'],
  ['Circle', 'cir'],
  ['Heights', 'hts'],
  ['Parkway', 'pky', 'pkwy'],
  ['Square', 'sq'],
  ['Gardens', 'gdns'],
  ['Extension', 'exten', 'ext'],
  ['Trail'],
  ['Way'],
] as const;

/** An abbreviation, and what it stands for in French and in English. */
export const DIRECTIONS = [
  ['n', 'Nord', 'North'],
  ['s', 'Sud', 'South'],
  ['e', 'Est', 'East'],
  ['o', 'Ouest', 'West'],
  ['w', 'Ouest', 'West'],
  ['ne', 'Nord-Est', 'NE'],
  ['nw', 'Nord-Ouest', 'NW'],
  ['se', 'Sud-Est', 'SE'],
  ['sw', 'Sud-Ouest', 'SW'],
] as const;

export const PARTICLES = new Set(
  'de du des d la le les l au aux et sur of the and'.split(' '),
);

/** Each province's code, its GeoNames number, and its names. */
export const PROVINCES = [
  ['AB', '01', 'Alberta'],
  ['BC', '02', 'British Columbia', 'Colombie-Britannique'],
  ['MB', '03', 'Manitoba'],
  ['NB', '04', 'New Brunswick', 'Nouveau-Brunswick'],
  ['NL', '05', 'Newfoundland and Labrador', 'Terre-Neuve-et-Labrador'],
  ['NS', '07', 'Nova Scotia', 'Nouvelle-Écosse'],
  ['ON', '08', 'Ontario'],
  ['PE', '09', 'Prince Edward Island', 'Île-du-Prince-Édouard', 'PEI'],
  ['QC', '10', 'Québec'],
  ['SK', '11', 'Saskatchewan'],
  ['YT', '12', 'Yukon'],
  ['NT', '13', 'Northwest Territories', 'Territoires du Nord-Ouest'],
  ['NU', '14', 'Nunavut'],
] as const;
