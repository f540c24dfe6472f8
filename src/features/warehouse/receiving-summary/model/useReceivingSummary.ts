import type {UseQueryResult} from '@tanstack/react-query';
import {warehouseEndpoints, type ReceivingSummary} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useServices} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {buildSummaryRows, type SummaryRow} from './summaryRows';
import {
  buildSummarySections,
  formatGroupText,
  type SummaryGroup,
  type SummarySection,
} from './summarySections';

/** The screen names this many boxes of each group. A shared list is complete. */
const MAX_LISTED_BOX_COUNT = 50;

export interface ReceivingSummaryModel {
  query: UseQueryResult<ReceivingSummary>;
  rows: SummaryRow[];
  isSharing: boolean;
  toggleGroup: (group: SummaryGroup) => void;
  /** Shares one party's part alone, so that a client does not see the others. */
  shareGroup: (group: SummaryGroup) => void;
  shareSummary: () => void;
}

export function useReceivingSummary(): ReceivingSummaryModel {
  const {t} = useTranslation();
  const {api, device} = useServices();
  const {formatDateTime, formatShortDate} = useFormatters();
  const company = useCompany();
  const query = useApiQuery(warehouseEndpoints.getSummary, {
    query: {maxListedBoxCount: MAX_LISTED_BOX_COUNT},
  });
  const [expandedGroupId, setExpandedGroupId] = useState<string | null>(null);
  const format = {t, today: company.today, formatDate: formatShortDate};

  async function shareSections(
    buildParagraphs: (sections: SummarySection[]) => string[],
  ): Promise<void> {
    const summary = await api.request(warehouseEndpoints.getSummary, {
      query: {},
    });
    const heading = joinDetails(
      company.name,
      t('receivingSummary.title'),
      formatDateTime(new Date().toISOString()),
    );
    const paragraphs = buildParagraphs(buildSummarySections(format, summary));
    await device.sharing.shareText([heading, ...paragraphs].join('\n\n'));
  }
  const sharing = useAction(shareSections);

  return {
    query,
    rows: buildSummaryRows(
      query.data ? buildSummarySections(format, query.data) : [],
      expandedGroupId,
    ),
    isSharing: sharing.isPending,
    toggleGroup: ({id}) =>
      setExpandedGroupId(id === expandedGroupId ? null : id),
    shareGroup: ({shareKey}) =>
      sharing.mutate(sections =>
        sections
          .flatMap(section => section.groups)
          .filter(group => group.shareKey === shareKey)
          .map(group => formatGroupText(t, group)),
      ),
    shareSummary: () =>
      sharing.mutate(sections =>
        sections.flatMap(({title, groups}) => [
          title,
          ...groups.map(group => formatGroupText(t, group)),
        ]),
      ),
  };
}
