import {createHash} from 'node:crypto';
import {
  getComparisonKey,
  type Cell,
  type ColumnField,
  type ColumnMapping,
  type ImportAnswers,
  type ImportLayout,
} from '@tramo/domain';
import {getColumnKeys} from './fileColumns.ts';

/** A user's choices, by column key. Null ignores the column. */
export type SavedMapping = Record<string, ColumnField | null>;

export interface SavedLayout extends ImportAnswers {
  /** Absent until a user has checked the columns. */
  mapping?: SavedMapping;
}

/** What is remembered of one client's files. */
export interface SavedChoices {
  /** The columns that a user changed. They apply in any layout. */
  savedMapping: SavedMapping;
  /** By layout key. */
  savedLayouts: Record<string, SavedLayout>;
}

/** Identifies a set of headers, in any order. */
export function getLayoutKey(headerRow: Cell[]): string {
  const keys = headerRow.map(cell => getComparisonKey(String(cell))).sort();
  return createHash('sha256').update(keys.join()).digest('base64url');
}

export function mergeLayouts(
  base: SavedLayout,
  changes: SavedLayout,
): SavedLayout {
  return {
    weightUnit: changes.weightUnit ?? base.weightUnit,
    volumeUnit: changes.volumeUnit ?? base.volumeUnit,
    dateOrder: changes.dateOrder ?? base.dateOrder,
    typeWords: {...base.typeWords, ...changes.typeWords},
    mapping: changes.mapping
      ? {...base.mapping, ...changes.mapping}
      : base.mapping,
  };
}

/**
 * Returns the columns that `mapping` changes in `layout`, and those that it settles. An unchanged empty
 * column is not settled, since the user saw no value by which to judge it.
 */
export function diffMapping(
  {columns, columnMapping}: ImportLayout,
  mapping: ColumnMapping,
): {changedMapping: SavedMapping; settledMapping: SavedMapping} {
  const changedMapping: SavedMapping = {};
  const settledMapping: SavedMapping = {};
  getColumnKeys(columns.map(({header}) => header)).forEach((key, index) => {
    const field = mapping[index] ?? null;
    const isChanged = field !== columnMapping[index];
    if (isChanged) {
      changedMapping[key] = field;
    }
    if (isChanged || columns[index]?.sample) {
      settledMapping[key] = field;
    }
  });
  return {changedMapping, settledMapping};
}
