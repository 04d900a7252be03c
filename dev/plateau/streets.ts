export type Axis = 'u' | 'v';
export type Span = readonly [from: number, to: number];

export interface Street {
  name: string;
  /** The axis that it runs along. */
  along: Axis;
  /** Where it lies on the other axis. */
  at: number;
  arterial: boolean;
}

export interface Park extends Record<Axis, Span> {
  name: string;
}

/** How far the schematic reaches. */
export const EXTENT: Record<Axis, Span> = {
  u: [-1260, 950],
  v: [-1850, 1350],
};

const ARTERIALS = new Set([
  'Boulevard Saint-Laurent',
  'Rue Saint-Denis',
  'Avenue Papineau',
  'Avenue De Lorimier',
  'Boulevard Saint-Joseph Est',
  'Boulevard Rosemont',
]);

const streetsAlong = (along: Axis, places: Record<string, number>): Street[] =>
  Object.entries(places).map(([name, at]) => ({
    name,
    along,
    at,
    arterial: ARTERIALS.has(name),
  }));

export const STREETS: Street[] = [
  ...streetsAlong('v', {
    'Boulevard Saint-Laurent': -1160,
    'Avenue Henri-Julien': -800,
    'Rue Drolet': -740,
    'Rue Saint-Denis': -650,
    'Rue Rivard': -580,
    'Rue Berri': -500,
    'Rue Resther': -440,
    'Rue Saint-Hubert': -390,
    'Rue Saint-André': -330,
    'Rue de Mentana': -250,
    'Rue Boyer': -200,
    'Avenue Christophe-Colomb': -120,
    'Rue De La Roche': -20,
    'Rue De Brébeuf': 50,
    'Rue Chambord': 130,
    'Rue De Lanaudière': 190,
    'Rue Garnier': 270,
    'Rue Fabre': 350,
    'Rue Marquette': 440,
    'Avenue Papineau': 540,
    'Rue Cartier': 630,
    'Rue Chabot': 700,
    'Rue de Bordeaux': 760,
    'Avenue De Lorimier': 850,
  }),
  ...streetsAlong('u', {
    'Avenue Duluth Est': -1250,
    'Rue Rachel Est': -1070,
    'Rue Marie-Anne Est': -810,
    'Avenue du Mont-Royal Est': -600,
    'Rue Gilford': -270,
    'Boulevard Saint-Joseph Est': -130,
    'Avenue Laurier Est': 30,
    'Rue Saint-Grégoire': 400,
    'Rue des Carrières': 650,
    'Boulevard Rosemont': 850,
  }),
];

export const PARKS: Park[] = [
  { name: 'Parc Laurier', u: [-244, 54], v: [34, 393] },
  { name: 'Parc La Fontaine', u: [-132, 522], v: [-1776, -1075] },
  { name: 'Parc Père-Marquette', u: [136, 486], v: [655, 1294] },
];
