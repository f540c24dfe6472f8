import type {UseQueryResult} from '@tanstack/react-query';
import {warehouseEndpoints, type ReceivingSummary} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {useAction} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDevice} from '@/shared/services/AppServices';
import {buildSummaryRows, type SummaryRow} from './summaryRows';
import {
  buildSummarySections,
  formatGroupText,
  type SummaryGroup,
} from './summarySections';

export interface ReceivingSummaryModel {
  query: UseQueryResult<ReceivingSummary>;
  rows: SummaryRow[];
  toggleGroup: (group: SummaryGroup) => void;
  /** Shares one party's part alone, so that a client does not see the others. */
  shareGroup: (group: SummaryGroup) => void;
  shareSummary: () => void;
}

export function useReceivingSummary(): ReceivingSummaryModel {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const {formatDateTime} = useFormatters();
  const company = useCompany();
  const query = useApiQuery(warehouseEndpoints.getSummary, {});
  const [expandedGroupId, setExpandedGroupId] = useState<string | null>(null);
  const sections = query.data ? buildSummarySections(t, query.data) : [];
  const heading = joinDetails(
    company.name,
    t('receivingSummary.title'),
    formatDateTime(new Date(query.dataUpdatedAt).toISOString()),
  );
  const {mutate: shareParagraphs} = useAction((paragraphs: string[]) =>
    sharing.shareText([heading, ...paragraphs].join('\n\n')),
  );

  return {
    query,
    rows: buildSummaryRows(sections, expandedGroupId),
    toggleGroup: ({id}) =>
      setExpandedGroupId(id === expandedGroupId ? null : id),
    shareGroup: group => shareParagraphs([formatGroupText(t, group)]),
    shareSummary: () =>
      shareParagraphs(
        sections.flatMap(({title, groups}) => [
          title,
          ...groups.map(group => formatGroupText(t, group)),
        ]),
      ),
  };
}
