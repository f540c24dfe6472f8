export type WarehouseParams = {
  Handover: undefined;
  InventoryCount: undefined;
  LoadAudit: {routeId: string};
  ReceivingSummary: undefined;
  UnmanifestedPackage: {scannedCode: string};
};
