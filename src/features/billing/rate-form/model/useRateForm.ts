import {
  DEFAULT_CONDITIONS,
  getGaplessRateDates,
  listExcludedConditions,
  newRateSchema,
  rateEndpoints,
  type Company,
  type Party,
  type Rate,
  type RateUnit,
} from '@tramo/domain';
import {useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {useZones} from '@/entities/company/model/settingsLists';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {selectChangedFields} from '@/shared/lib/selectChangedFields';
import type {StackParams} from '@/shared/navigation/screens';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useCompany} from '@/shared/services/SessionContext';
import type {Option} from '@/shared/ui/OptionSheet';

type RateFormInput = z.input<typeof newRateSchema>;
type RateFormOutput = z.output<typeof newRateSchema>;

const DEFAULT_UNITS = {driver: 'stop', client: 'package'} as const;

const ENDPOINTS_BY_MODE = {
  create: rateEndpoints.create,
  change: rateEndpoints.addVersion,
  end: rateEndpoints.update,
  correct: rateEndpoints.update,
};

export interface RateForm extends ApiForm<RateFormInput, RateFormOutput> {
  currency: string;
  unit: RateUnit;
  excludedConditions: ReturnType<typeof listExcludedConditions>;
  zoneOptions: Option<string>[];
  /** Also clears the conditions that do not carry over, and moves each date that still has its default to that of `unit`. */
  selectUnit: (unit: RateUnit) => void;
}

function getDefaultDates(
  {party, rates}: {party: Party; rates: Rate[]},
  unit: RateUnit,
  today: string,
): Pick<Rate, 'effectiveFrom' | 'effectiveTo'> {
  return (
    getGaplessRateDates(rates, unit) ?? {
      effectiveFrom: party.settledThrough ? today : null,
      effectiveTo: null,
    }
  );
}

function getInitialValues(
  params: StackParams['RateForm'],
  {today, currency}: Company,
): RateFormInput {
  const {party} = params;
  switch (params.mode) {
    case 'create':
      return {
        ...DEFAULT_CONDITIONS,
        partyType: party.partyType,
        partyId: party.partyId,
        unit: DEFAULT_UNITS[party.partyType],
        amount: '',
        currency: party.currency ?? currency,
        ...getDefaultDates(params, DEFAULT_UNITS[party.partyType], today),
      };
    case 'change':
      return {...params.rate, effectiveFrom: today};
    case 'end':
      return {...params.rate, effectiveTo: params.rate.effectiveTo ?? today};
    case 'correct':
      return params.rate;
  }
}

export function useRateForm(params: StackParams['RateForm']): RateForm {
  const company = useCompany();
  const exitScreen = useScreenExit();

  const form = useApiForm({
    schema: newRateSchema,
    defaultValues: getInitialValues(params, company),
    endpoint: ENDPOINTS_BY_MODE[params.mode],
    buildRequest: body =>
      params.mode === 'create'
        ? {body}
        : {
            params: {id: params.rate.id},
            // A new version needs every field. The form of an end opens with a date that the rate lacks.
            body:
              params.mode === 'change'
                ? body
                : selectChangedFields(params.rate, body),
          },
    onSuccess: () => exitScreen(),
  });

  const [currency, selectedUnit, zoneIds] = useWatch({
    control: form.control,
    name: ['currency', 'unit', 'zoneIds'],
  });
  const {data: zones = []} = useZones();
  const {partyType} = params.party;

  function selectUnit(unit: RateUnit): void {
    if (params.mode === 'create') {
      const oldDates = getDefaultDates(
        params,
        form.getValues('unit'),
        company.today,
      );
      const newDates = getDefaultDates(params, unit, company.today);
      for (const name of ['effectiveFrom', 'effectiveTo'] as const) {
        if (form.getValues(name) === oldDates[name]) {
          form.setValue(name, newDates[name]);
        }
      }
    }
    for (const name of listExcludedConditions({partyType, unit})) {
      form.setValue(name, null);
    }
    if (unit !== selectedUnit) {
      form.setValue('includedQuantity', null);
    }
    form.setValue('unit', unit, {shouldDirty: true});
  }

  return {
    ...form,
    currency: currency ?? company.currency,
    unit: selectedUnit,
    excludedConditions: listExcludedConditions({partyType, unit: selectedUnit}),
    zoneOptions: zones
      .filter(zone => zone.active || zoneIds?.includes(zone.id))
      .map(zone => ({value: zone.id, label: zone.name})),
    selectUnit,
  };
}
