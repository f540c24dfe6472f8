import {
  createUrbanizationKey,
  isUrbanization,
  MAX_STREET_NAME_LENGTH,
  normalizePostalCode,
  parseCityName,
  parseStreetName,
  splitStreetText,
  splitWords,
  US_STATE_CODES,
  usesZipCodes,
  type CityName,
  type StreetName,
} from '@tramo/domain';

/** A street as a source of address points describes it. */
export interface SourceStreet {
  street: string;
  postalCode: string;
  city?: string;
  district?: string;
  region?: string;
}

export interface StreetRecord extends StreetName, CityName {
  postalCode: string;
  region: string;
  urbanization: string;
}

function parseRegion(text: string, country: string): string {
  const name = splitWords(text).join(' ');
  return usesZipCodes(country) ? (US_STATE_CODES.get(name) ?? '') : name;
}

/** A district is a county in most sources. In Puerto Rico it is the urbanization, unless it repeats the city. */
function getDistrictUrbanization(
  district: string,
  city: string,
  region: string,
): string[] {
  const segment = splitWords(district);
  return isUrbanization(segment) ||
    (region === 'pr' && parseCityName(segment).city !== city)
    ? segment
    : [];
}

/** Returns the keys under which `source` is stored, or null if it has no usable name. */
export function parseStreetRecord(
  source: SourceStreet,
  country: string,
): StreetRecord | null {
  const segments = splitStreetText(source.street);
  // An urbanization that stands alone is itself the street.
  const urbanization =
    segments.length > 1 ? segments.find(isUrbanization) : undefined;
  const name = parseStreetName(
    segments.filter(segment => segment !== urbanization).flat(),
  );
  if (!name.baseName || name.fullName.length > MAX_STREET_NAME_LENGTH) {
    return null;
  }

  const {city, cityType} = parseCityName(splitWords(source.city ?? ''));
  const region = parseRegion(source.region ?? '', country);
  return {
    postalCode: normalizePostalCode(source.postalCode, country),
    city,
    cityType,
    region,
    urbanization: createUrbanizationKey(
      urbanization ??
        getDistrictUrbanization(source.district ?? '', city, region),
    ),
    ...name,
  };
}
