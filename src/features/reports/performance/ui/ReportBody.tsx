import {
  getReportItemName,
  REPORT_GROUPINGS,
  type PerformanceReport,
  type ReportQuery,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useLocale} from '@/shared/i18n/useLocale';
import type {ReportRowFilter} from '@/shared/navigation/reportParams';
import {useAppNavigation} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Card, RowCard} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {LoadingState, QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import {Tabs} from '@/shared/ui/Tabs';
import {CardList} from '@/shared/ui/VirtualList';
import {useReport} from '../model/useReport';
import {MarginRow} from './MarginRow';
import {ReportSummary} from './ReportSummary';

interface FailureSectionProps extends Pick<
  PerformanceReport,
  'failureReasons'
> {
  onOpenShipments: (title: string, filter: ReportRowFilter) => void;
}

function FailureSection({
  failureReasons,
  onOpenShipments,
}: FailureSectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason, formatNumber} = useFormatters();
  return (
    <Section title={t('records.failureReason.listTitle')}>
      <RowCard>
        {failureReasons.map(({reason, count}) => {
          const title = formatFailureReason(reason) || t('records.notSet');
          return (
            <ListRow
              key={reason}
              title={title}
              trailing={formatNumber(count)}
              onPress={() => onOpenShipments(title, {reason})}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}

interface ReportBodyProps {
  selection: ReportQuery;
  onChange: (changes: Partial<ReportQuery>) => void;
  onChoosePeriod: () => void;
}

export function ReportBody({
  selection,
  onChange,
  onChoosePeriod,
}: ReportBodyProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const query = useReport(selection);
  const {dateFrom, dateTo, groupBy} = selection;

  function openShipments(title: string, filter: ReportRowFilter): void {
    navigation.navigate('ReportShipments', {
      title,
      query: {dateFrom, dateTo, ...filter},
    });
  }

  function renderReport(report: PerformanceReport): ReactElement {
    const {items, currency, failureReasons} = report;
    const maxMargin = Math.max(
      ...items.map(item => Math.abs(Number(item.marginAmount))),
    );
    return (
      <CardList
        items={query.isPlaceholderData ? [] : items}
        emptyState={<LoadingState />}
        getKey={item => item.id ?? item.kind}
        onRefresh={query.refetch}
        header={
          <>
            <ReportSummary
              report={report}
              period={selection}
              onCurrencyChange={value => onChange({currency: value})}
            />
            <Card flush>
              <Tabs
                tabs={REPORT_GROUPINGS.map(value => ({
                  value,
                  label: t(`reports.group.${value}`),
                }))}
                value={groupBy}
                onChange={value => onChange({groupBy: value})}
              />
            </Card>
          </>
        }
        renderItem={item => {
          const name = getReportItemName(item, groupBy, locale);
          return (
            <MarginRow
              item={item}
              name={name}
              currency={currency}
              maxMargin={maxMargin}
              onOpenShipments={() =>
                openShipments(name, {groupBy, groupId: item.id ?? undefined})
              }
            />
          );
        }}
        footer={
          <>
            <AppText size="small" color="muted">
              {t('reports.footnote')}
            </AppText>
            {failureReasons.length > 0 && (
              <FailureSection
                failureReasons={failureReasons}
                onOpenShipments={openShipments}
              />
            )}
          </>
        }
      />
    );
  }

  return (
    <QueryView query={query}>
      {report =>
        report.items.length > 0 ? (
          renderReport(report)
        ) : (
          <EmptyState
            icon="chart-bar"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
            action={{
              label: t('reports.changePeriod'),
              icon: 'calendar-month-outline',
              onPress: onChoosePeriod,
            }}
          />
        )
      }
    </QueryView>
  );
}
