import type {
  NewSettlement,
  Party,
  PartyTerms,
  Rate,
  ShipmentDetail,
  WorkLine,
} from '@tramo/domain';

/** A closed settlement, or a party with the period to preview. The period belongs to the screen, so no other user sees it change. */
export type SettlementSource = {settlementId: string} | NewSettlement;

export type SampleCargo = Pick<ShipmentDetail, 'boxCount' | 'weightLb'>;

export type SettlementParams = {
  Rates: undefined;
  PartyRates: {partyId: string};
  RateForm:
    | {party: Party; mode: 'create'; rates: Rate[]}
    | {party: Party; mode: 'change' | 'end' | 'correct'; rate: Rate};
  RateCopy: {party: Party};
  PartyTerms: {party: Party; terms: PartyTerms; currency: string};
  ShipmentQuote: {party: Party; rates: Rate[]; cargo: SampleCargo};
  ChargeForm: {shipment: ShipmentDetail};
  SettlementDetail: SettlementSource;
  SettlementCollections: {source: SettlementSource; clientName: string};
  DriverCash: {driverId: string; driverName: string};
  SettlementStops: {source: SettlementSource; line: WorkLine};
};
