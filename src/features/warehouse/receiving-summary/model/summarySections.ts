import type {PartySummary, ReceivingSummary} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

export interface SummaryGroup extends PartySummary {
  /** The party's counts, in words. */
  description: string;
}

export interface SummarySection {
  title: string;
  groups: SummaryGroup[];
}

/** Returns the sections that have content. The screen and the shared text both follow them. */
export function buildSummarySections(
  t: TFunction,
  {clients, drivers}: ReceivingSummary,
): SummarySection[] {
  const sections = [
    {
      title: t('receivingSummary.clients'),
      groups: clients.map(client => ({
        ...client,
        description: t('receivingSummary.received', {
          received: client.receivedBoxCount,
          expected: client.expectedBoxCount,
        }),
      })),
    },
    {
      title: t('receivingSummary.drivers'),
      groups: drivers.map(driver => ({
        ...driver,
        description: joinDetails(
          driver.returnBoxCount > 0 &&
            t('receivingSummary.returns', {count: driver.returnBoxCount}),
          driver.pickupBoxCount > 0 &&
            t('receivingSummary.pickups', {count: driver.pickupBoxCount}),
        ),
      })),
    },
  ];
  return sections.filter(section => section.groups.length > 0);
}

export function countUnlistedBoxes({
  missingBoxCount,
  missingBoxes,
}: PartySummary): number {
  return missingBoxCount - missingBoxes.length;
}

export function formatGroupText(t: TFunction, group: SummaryGroup): string {
  const unlistedBoxCount = countUnlistedBoxes(group);
  return [
    `${group.name}: ${joinDetails(group.description, t('scan.missing', {count: group.missingBoxCount}))}`,
    ...group.missingBoxes.map(
      box => `- ${joinDetails(box.barcode, box.recipientName)}`,
    ),
    ...(unlistedBoxCount > 0
      ? [t('receivingSummary.more', {count: unlistedBoxCount})]
      : []),
  ].join('\n');
}
