export type WarehouseParams = {
  Handover: undefined;
  InventoryCount: undefined;
  LoadAudit: {routeId: string};
  NetworkPrinter: undefined;
  ReceivingSummary: undefined;
  UnmanifestedPackage: {scannedCode: string};
};
