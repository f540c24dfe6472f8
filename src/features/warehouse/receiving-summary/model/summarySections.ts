import type {
  ManifestSummary,
  MissingBox,
  ReceivingSummary,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

export interface SummaryGroup {
  id: string;
  /** Groups with the same key are shared together, as a client's manifests and extra boxes of today are. */
  shareKey: string;
  name: string;
  /** The group's counts, in words. */
  description: string;
  /** True when `boxes` arrived unannounced, and false when they are missing. */
  isExtra: boolean;
  boxCount: number;
  boxes: MissingBox[];
}

export interface SummarySection {
  title: string;
  groups: SummaryGroup[];
}

interface SummaryFormat {
  t: TFunction;
  today: string;
  formatDate: (date: string) => string;
}

function buildManifestGroup(
  {t, today, formatDate}: SummaryFormat,
  manifest: ManifestSummary,
): SummaryGroup {
  const {clientId, clientName, importId, fileName, date} = manifest;
  const id = `${clientId}:${date}:${importId}`;
  return {
    id,
    shareKey: id,
    name: joinDetails(clientName, date !== today && formatDate(date)),
    description: joinDetails(
      t('receivingSummary.received', {
        received: manifest.receivedBoxCount,
        expected: manifest.expectedBoxCount,
      }),
      fileName,
    ),
    isExtra: false,
    boxCount: manifest.missingBoxCount,
    boxes: manifest.missingBoxes,
  };
}

function buildExtraGroup(
  t: TFunction,
  {id, name, extraBoxCount, extraBoxes}: ReceivingSummary['clients'][number],
): SummaryGroup {
  return {
    id,
    shareKey: id,
    name,
    description: t('receivingSummary.unmanifested'),
    isExtra: true,
    boxCount: extraBoxCount,
    boxes: extraBoxes,
  };
}

function buildDriverGroup(
  t: TFunction,
  driver: ReceivingSummary['drivers'][number],
): SummaryGroup {
  const {id, name, returnBoxCount, pickupBoxCount} = driver;
  return {
    id,
    shareKey: id,
    name,
    description: joinDetails(
      returnBoxCount > 0 &&
        t('receivingSummary.returns', {count: returnBoxCount}),
      pickupBoxCount > 0 &&
        t('receivingSummary.pickups', {count: pickupBoxCount}),
    ),
    isExtra: false,
    boxCount: driver.missingBoxCount,
    boxes: driver.missingBoxes,
  };
}

/** Returns the sections that have content. The screen and the shared text both follow them. */
export function buildSummarySections(
  format: SummaryFormat,
  {manifests, earlierShortages, clients, drivers}: ReceivingSummary,
): SummarySection[] {
  const {t} = format;
  const sections = [
    {
      title: t('receivingSummary.manifests'),
      groups: manifests.map(manifest => ({
        ...buildManifestGroup(format, manifest),
        shareKey: manifest.clientId,
      })),
    },
    {
      title: t('receivingSummary.extraBoxes'),
      groups: clients
        .filter(client => client.extraBoxCount > 0)
        .map(client => buildExtraGroup(t, client)),
    },
    {
      title: t('receivingSummary.drivers'),
      groups: drivers.map(driver => buildDriverGroup(t, driver)),
    },
    {
      title: t('receivingSummary.earlierShortages'),
      groups: earlierShortages.map(manifest =>
        buildManifestGroup(format, manifest),
      ),
    },
  ];
  return sections.filter(section => section.groups.length > 0);
}

export function formatGroupText(
  t: TFunction,
  {name, description, isExtra, boxCount, boxes}: SummaryGroup,
): string {
  const countText = t(isExtra ? 'receivingSummary.extra' : 'scan.missing', {
    count: boxCount,
  });
  return [
    `${name}: ${joinDetails(description, boxCount > 0 && countText)}`,
    ...boxes.map(box => `- ${joinDetails(box.barcode, box.recipientName)}`),
  ].join('\n');
}
