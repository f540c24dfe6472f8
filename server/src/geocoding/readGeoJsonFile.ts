import {z} from 'zod';
import {
  addressPointSchema,
  openTextStream,
  type AddressBatch,
} from './addressFileFormat.ts';
import type {AddressPoint} from './addressPointQueries.ts';

/** Bounds the memory for a file without line breaks. */
const MAX_LINE_LENGTH = 1_000_000;

const propertySchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? ''));
const featureSchema = z.looseObject({type: z.literal('Feature')});
const pointFeatureSchema = z.object({
  geometry: z.object({coordinates: z.array(z.number())}),
  properties: z.object({
    number: propertySchema,
    street: propertySchema,
    postcode: propertySchema,
    city: propertySchema,
    district: propertySchema,
    region: propertySchema,
  }),
});

function createLineError(lineNumber: number, cause?: unknown): Error {
  return new Error(
    `line ${lineNumber}: expected one GeoJSON Feature per line, as OpenAddresses writes them`,
    {cause},
  );
}

function parseFeature(line: string, lineNumber: number): unknown {
  try {
    return featureSchema.parse(JSON.parse(line));
  } catch (error) {
    throw createLineError(lineNumber, error);
  }
}

function parsePoint(feature: unknown): AddressPoint | undefined {
  const {data} = pointFeatureSchema.safeParse(feature);
  if (!data) {
    return undefined;
  }
  const [lng, lat] = data.geometry.coordinates;
  const {number: houseNumber, postcode: postalCode} = data.properties;
  return addressPointSchema.safeParse({
    lat,
    lng,
    houseNumber,
    postalCode,
    ...data.properties,
  }).data;
}

function parseLines(lines: string[], firstLineNumber: number): AddressBatch {
  // `trim` also removes a byte order mark.
  const features = lines
    .map(line => line.trim())
    .flatMap((line, index) =>
      line ? [parseFeature(line, firstLineNumber + index)] : [],
    );
  return {
    points: features.flatMap(feature => parsePoint(feature) ?? []),
    rowCount: features.length,
  };
}

/** Streams OpenAddresses' line-delimited GeoJSON in batches. */
export async function* readGeoJsonFile(
  filePath: string,
): AsyncGenerator<AddressBatch> {
  const chunks: AsyncIterable<string> = openTextStream(filePath);
  let incompleteLine = '';
  let lineNumber = 1;
  for await (const chunk of chunks) {
    const lines = (incompleteLine + chunk).split('\n');
    incompleteLine = lines.pop() ?? '';
    yield parseLines(lines, lineNumber);
    lineNumber += lines.length;
    if (incompleteLine.length > MAX_LINE_LENGTH) {
      throw createLineError(lineNumber);
    }
  }
  yield parseLines([incompleteLine], lineNumber);
}
