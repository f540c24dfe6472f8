export type WarehouseParams = {
  LoadAudit: {routeId: string};
  ReceivingSummary: undefined;
  UnmanifestedPackage: {scannedCode: string};
};
