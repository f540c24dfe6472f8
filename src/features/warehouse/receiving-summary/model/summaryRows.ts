import type {MissingBox} from '@tramo/domain';
import type {SummaryGroup, SummarySection} from './summarySections';

export type SummaryRow = {key: string} & (
  | {type: 'heading'; title: string}
  | {type: 'group'; group: SummaryGroup; isExpanded: boolean}
  | {type: 'box'; box: MissingBox}
  | {type: 'groupFooter'; group: SummaryGroup}
);

function buildGroupRows(
  group: SummaryGroup,
  isExpanded: boolean,
): SummaryRow[] {
  const groupRow: SummaryRow = {
    key: group.id,
    type: 'group',
    group,
    isExpanded,
  };
  if (!isExpanded) {
    return [groupRow];
  }
  return [
    groupRow,
    ...group.boxes.map((box): SummaryRow => ({
      key: box.id,
      type: 'box',
      box,
    })),
    {key: `${group.id}:footer`, type: 'groupFooter', group},
  ];
}

/** Flattens the sections into the rows of one virtualized list. */
export function buildSummaryRows(
  sections: SummarySection[],
  expandedGroupId: string | null,
): SummaryRow[] {
  return sections.flatMap(({title, groups}): SummaryRow[] => [
    {key: title, type: 'heading', title},
    ...groups.flatMap(group =>
      buildGroupRows(group, group.id === expandedGroupId && group.boxCount > 0),
    ),
  ]);
}
