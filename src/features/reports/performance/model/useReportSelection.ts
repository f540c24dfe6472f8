import type {ReportQuery} from '@tramo/domain';
import {useState} from 'react';
import {useCompany} from '@/entities/company/model/useCompany';
import {getLastSevenDays} from '@/entities/settlement/model/periodPresets';

/** Only the user's choices are state, so that the default period follows the company's date. */
export function useReportSelection(): {
  selection: ReportQuery;
  changeSelection: (changes: Partial<ReportQuery>) => void;
} {
  const {periodFrom: dateFrom, periodTo: dateTo} = getLastSevenDays(
    useCompany().today,
  );
  const [choices, setChoices] = useState<Partial<ReportQuery>>({});
  return {
    selection: {dateFrom, dateTo, groupBy: 'client', ...choices},
    changeSelection: changes => setChoices({...choices, ...changes}),
  };
}
