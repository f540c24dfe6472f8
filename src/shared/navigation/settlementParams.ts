import type {Party, Rate, WorkLine} from '@tramo/domain';

export type SettlementParams = {
  Rates: undefined;
  PartyRates: {partyId: string};
  RateForm:
    | {party: Party; mode: 'create'}
    | {party: Party; mode: 'change' | 'end' | 'correct'; rate: Rate};
  RateCopy: {party: Party};
  SettlementDetail: {settlementId: string};
  SettlementStops: {settlementId: string; line: WorkLine};
};
