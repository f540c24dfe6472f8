const BURLINGTON = {city: 'Burlington', region: 'VT', postalCode: '05401'};
const SOUTH_BURLINGTON = {
  city: 'South Burlington',
  region: 'VT',
  postalCode: '05403',
};
const CAROLINA = {city: 'Carolina', region: 'PR', postalCode: '00983'};
const SAN_JUAN = {city: 'San Juan', region: 'PR', postalCode: '00917'};
const GUIMAR = {
  city: 'Güímar',
  region: 'Santa Cruz de Tenerife',
  postalCode: '38500',
};

function createPoint(houseNumber, street, locality, lat, lng) {
  return {houseNumber, street, ...locality, lat, lng};
}

export const US_POINTS = {
  adams10: createPoint('10', 'Adams Court', BURLINGTON, 44.46, -73.2),
  adams15: createPoint('15', 'Adams Court', BURLINGTON, 44.461, -73.203),
  adams30: createPoint('30', 'Adams Court', BURLINGTON, 44.462, -73.2),
  northUnion: createPoint('5', 'North Union Street', BURLINGTON, 44.48, -73.21),
  southUnion: createPoint('5', 'South Union Street', BURLINGTON, 44.47, -73.21),
  saintPaul: createPoint(
    '12 1/2',
    'SAINT PAUL ST',
    BURLINGTON,
    44.475,
    -73.215,
  ),
  route127: createPoint('900', 'Vermont Route 127', BURLINGTON, 44.5, -73.23),
  thirdAvenue: createPoint('8', 'Third Avenue', BURLINGTON, 44.49, -73.22),
  farrell: createPoint('514', 'Farrell Street', SOUTH_BURLINGTON, 44.45, -73.2),
  lowerPine: createPoint(
    '131',
    'Lower Pine Street',
    BURLINGTON,
    44.465,
    -73.22,
  ),
  elmwood: createPoint('40', 'Elmwood Avenue', BURLINGTON, 44.485, -73.213),
  shoppingPlaza: createPoint(
    '40',
    'Shopping Plaza Road',
    BURLINGTON,
    44.455,
    -73.21,
  ),
  lake186: createPoint(
    '186',
    'Lake Road',
    {...BURLINGTON, city: 'Colchester'},
    44.52,
    -73.25,
  ),
  lake120: createPoint('120', 'Lake Road', BURLINGTON, 44.51, -73.25),
  villaFontana: createPoint(
    'A17',
    'URB Villa Fontana Calle 1',
    CAROLINA,
    18.4,
    -65.97,
  ),
  countryClub: createPoint(
    'A17',
    'Calle 1',
    {...CAROLINA, district: 'Country Club'},
    18.42,
    -65.99,
  ),
  calle2: createPoint('6', 'Calle 2', CAROLINA, 18.41, -65.98),
  calle24: createPoint('12-5', 'Calle 24', CAROLINA, 18.43, -65.98),
  barbosa: createPoint('427', 'Avenida Barbosa', SAN_JUAN, 18.417, -66.043),
  calleCarolina: createPoint('9', 'Calle Carolina', SAN_JUAN, 18.42, -66.05),
};
export const SPANISH_POINTS = {
  hoya2A: createPoint('2A', 'Calle La Hoya', GUIMAR, 28.31, -16.41),
  lasEras: createPoint('199', 'Urbanización Las Eras', GUIMAR, 28.33, -16.43),
};
export const POINTS = {...US_POINTS, ...SPANISH_POINTS};
