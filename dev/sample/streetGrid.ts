import type {LatLng} from '@tramo/domain';

// The names are San Juan's, but the geometry is generated: each neighborhood is a regular grid.

export const SAMPLE_DEPOT: LatLng = {lat: 18.4352, lng: -66.0781};

const BLOCK_DEGREES = 0.0014;
const BLOCK_COUNT = 8;
const NUMBERS_PER_BLOCK = 20;

interface StreetGrid {
  northWest: LatLng;
  /** West-to-east streets, from north to south. */
  streets: string[];
}

export interface Neighborhood extends StreetGrid {
  name: string;
  postalCode: string;
  firstHouseNumber: number;
}

/** The streets around `SAMPLE_DEPOT`, which have no addresses. */
export const DEPOT_GRID: StreetGrid = {
  northWest: {lat: 18.4396, lng: -66.0843},
  streets: [
    'Calle Muelle',
    'Calle Aduana',
    'Calle Matadero',
    'Ave. Kennedy',
    'Calle Segarra',
    'Calle Bechara',
    'Calle Escorial',
  ],
};

export const NEIGHBORHOODS: Neighborhood[] = [
  {
    name: 'Santurce',
    postalCode: '00909',
    northWest: {lat: 18.4485, lng: -66.074},
    firstHouseNumber: 1400,
    streets: [
      'Calle Loíza',
      'Calle Canals',
      'Calle Duffaut',
      'Ave. Ponce de León',
      'Calle Villamil',
      'Ave. Fernández Juncos',
    ],
  },
  {
    name: 'Condado',
    postalCode: '00907',
    northWest: {lat: 18.4569, lng: -66.0768},
    firstHouseNumber: 1000,
    streets: [
      'Ave. Ashford',
      'Ave. Magdalena',
      'Calle Luchetti',
      'Calle Wilson',
      'Calle McLeary',
      'Calle Cacique',
    ],
  },
  {
    name: 'Hato Rey',
    postalCode: '00918',
    northWest: {lat: 18.4265, lng: -66.0685},
    firstHouseNumber: 300,
    streets: [
      'Calle Chardón',
      'Ave. Roosevelt',
      'Calle Coll y Toste',
      'Ave. Domenech',
      'Calle Guayama',
      'Ave. Hostos',
    ],
  },
  {
    name: 'Viejo San Juan',
    postalCode: '00901',
    northWest: {lat: 18.469, lng: -66.12},
    firstHouseNumber: 150,
    streets: [
      'Calle San Sebastián',
      'Calle Sol',
      'Calle Luna',
      'Calle San Francisco',
      'Calle Fortaleza',
    ],
  },
  {
    name: 'Río Piedras, Santa Rita y Universidad',
    postalCode: '00925',
    northWest: {lat: 18.4035, lng: -66.056},
    firstHouseNumber: 10,
    streets: [
      'Ave. Gándara',
      'Calle Robles',
      'Calle Georgetti',
      'Calle Arzuaga',
      'Calle Brumbaugh',
    ],
  },
];

function getGridPoint(
  {northWest}: StreetGrid,
  streetIndex: number,
  blockOffset: number,
): LatLng {
  return {
    lat: northWest.lat - streetIndex * BLOCK_DEGREES,
    lng: northWest.lng + blockOffset * BLOCK_DEGREES,
  };
}

interface GridAddress extends LatLng {
  houseNumber: string;
  street: string;
  postalCode: string;
}

export function listGridAddresses(neighborhood: Neighborhood): GridAddress[] {
  const {streets, postalCode, firstHouseNumber} = neighborhood;
  return streets.flatMap((street, streetIndex) =>
    Array.from({length: BLOCK_COUNT * NUMBERS_PER_BLOCK}, (_, index) => ({
      ...getGridPoint(neighborhood, streetIndex, index / NUMBERS_PER_BLOCK),
      houseNumber: String(firstHouseNumber + index),
      street,
      postalCode,
    })),
  );
}

interface GridStreet {
  name: string | null;
  from: LatLng;
  to: LatLng;
}

export function listGridStreets(grid: StreetGrid): GridStreet[] {
  const {streets} = grid;
  return [
    ...Array.from({length: BLOCK_COUNT + 1}, (_, index) => ({
      name: null,
      from: getGridPoint(grid, 0, index),
      to: getGridPoint(grid, streets.length - 1, index),
    })),
    ...streets.map((name, index) => ({
      name,
      from: getGridPoint(grid, index, 0),
      to: getGridPoint(grid, index, BLOCK_COUNT),
    })),
  ];
}
