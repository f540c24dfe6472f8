export type SettlementParams = {Rates: undefined};
