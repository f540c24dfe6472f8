import type {ReportQuery} from '@tramo/domain';
import {useState} from 'react';
import {getLastSevenDays} from '@/entities/settlement/model/periodPresets';
import {useCompany} from '@/shared/services/SessionContext';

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
