import {
  getElement,
  type HouseNumber,
  type LatLng,
  type StreetName,
} from '@tramo/domain';
import {queryRows, type Database} from '../platform/db/query.ts';
import type {Locality} from './localityQueries.ts';
import type {Hypothesis} from './planSearches.ts';

const MAX_EDIT_DISTANCE = 2;
/** On each side of an absent house number. It is enough to include both sides of the street. */
const NEIGHBOR_COUNT = 3;

// The full name finds a misspelled type or directional, which the parser leaves in the base name.
const EDIT_DISTANCE_SQL = `least(
  levenshtein_less_equal(streets.base_name, input.base_name, ${MAX_EDIT_DISTANCE}),
  levenshtein_less_equal(streets.full_name, input.full_name, ${MAX_EDIT_DISTANCE}))`;

/** Compares the lengths first, which rules out most names at a fraction of the cost. */
function createSimilarityCondition(column: 'base_name' | 'full_name'): string {
  return `abs(octet_length(streets.${column}) - octet_length(input.${column})) <= ${MAX_EDIT_DISTANCE}
    AND levenshtein_less_equal(streets.${column}, input.${column}, ${MAX_EDIT_DISTANCE}) <= ${MAX_EDIT_DISTANCE}`;
}

/** A name shorter than this occurs within unrelated names. */
const MIN_CONTAINED_NAME_LENGTH = 4;

function createContainmentCondition(
  outerName: string,
  innerName: string,
): string {
  return `(length(${innerName}) >= ${MIN_CONTAINED_NAME_LENGTH}
    AND ${innerName} IN (left(${outerName}, length(${innerName})), right(${outerName}, length(${innerName})))
    AND ${outerName} !~ '[0-9]')`;
}

const NAME_CONDITIONS = {
  equal: 'streets.base_name = input.base_name',
  similar: `streets.base_name <> input.base_name
    AND (${createSimilarityCondition('base_name')} OR ${createSimilarityCondition('full_name')})`,
  // One name extends the other ("Lower Main"), the typed street type is part of the stored name ("Shopping Plaza
  // Road"), or a village calls its numbered route Main Street.
  related: `streets.base_name <> input.base_name
    AND (${createContainmentCondition('streets.base_name', 'input.base_name')}
      OR ${createContainmentCondition('input.base_name', 'streets.base_name')}
      OR ${createContainmentCondition("replace(input.full_name, ' ', '')", 'streets.base_name')}
      OR (input.base_name = 'main' AND streets.street_type = 'route'))`,
};

export type NameComparison = keyof typeof NAME_CONDITIONS;

const STREET_POINTS_SQL = `
  SELECT number_value AS "numberValue", number_suffix AS "numberSuffix", lat, lng FROM address_points
  WHERE street_id = streets.id AND number_prefix = input.number_prefix`;

const MATCHING_POINTS_SQL = `${STREET_POINTS_SQL} AND number_value = input.number_value`;
const NEIGHBOR_POINTS_SQL = `
  (${STREET_POINTS_SQL} AND number_value < input.number_value ORDER BY number_value DESC LIMIT ${NEIGHBOR_COUNT})
  UNION ALL
  (${STREET_POINTS_SQL} AND number_value > input.number_value ORDER BY number_value LIMIT ${NEIGHBOR_COUNT})`;
const MEDIAN_POINT_SQL = `
  ${STREET_POINTS_SQL} ORDER BY number_value
  OFFSET (SELECT count(*) / 2 FROM (${STREET_POINTS_SQL}) points) LIMIT 1`;

export type NumberedPoint = LatLng & Omit<HouseNumber, 'numberPrefix'>;

/** A stored street that can be the street of a hypothesis. */
export interface Candidate extends StreetName {
  hypothesis: Hypothesis;
  locality: Locality;
  urbanization: string;
  comparison: NameComparison;
  editDistance: number;
  /** The points with the house number's value, or else its neighbors. Without a house number, the median point. */
  points: NumberedPoint[] | null;
}

type CandidateRow = Omit<
  Candidate,
  'hypothesis' | 'locality' | 'comparison'
> & {
  hypothesisIndex: number;
  localityIndex: number;
};

export async function findCandidates(
  db: Database,
  hypotheses: Hypothesis[],
  comparison: NameComparison,
): Promise<Candidate[]> {
  if (hypotheses.every(({localities}) => localities.length === 0)) {
    return [];
  }
  const rows = await queryRows<CandidateRow>(
    db,
    `SELECT input.ordinal - 1 AS hypothesis_index, locality.ordinal - 1 AS locality_index,
            streets.full_name, streets.base_name, street_type, directional, urbanization,
            ${EDIT_DISTANCE_SQL} AS edit_distance,
            CASE WHEN input.number_value IS NULL THEN (SELECT json_agg(points) FROM (${MEDIAN_POINT_SQL}) points)
                 ELSE coalesce((SELECT json_agg(points) FROM (${MATCHING_POINTS_SQL}) points),
                               (SELECT json_agg(points) FROM (${NEIGHBOR_POINTS_SQL}) points))
            END AS points
     FROM unnest($1::text[], $2::text[], $3::text[], $4::text[], $5::int[])
       WITH ORDINALITY AS input (locality_ids, base_name, full_name, number_prefix, number_value, ordinal)
     CROSS JOIN unnest(input.locality_ids::int[]) WITH ORDINALITY AS locality (id, ordinal)
     -- OFFSET 0 keeps one index lookup per locality, where a join would read every street of a common name.
     CROSS JOIN LATERAL (
       SELECT * FROM streets
       WHERE locality_id = locality.id AND ${NAME_CONDITIONS[comparison]} OFFSET 0
     ) streets
     ORDER BY input.ordinal, streets.id`,
    [
      // Array literals, because the rows of a two-dimensional array must have equal lengths.
      hypotheses.map(
        ({localities}) => `{${localities.map(({id}) => id).join()}}`,
      ),
      hypotheses.map(({line}) => line.street.baseName),
      hypotheses.map(({line}) => line.street.fullName),
      hypotheses.map(({line}) => line.houseNumber?.numberPrefix ?? ''),
      hypotheses.map(({line}) => line.houseNumber?.numberValue),
    ],
  );
  return rows.map(row => {
    const hypothesis = getElement(hypotheses, row.hypothesisIndex);
    const locality = getElement(hypothesis.localities, row.localityIndex);
    return {hypothesis, locality, comparison, ...row};
  });
}
