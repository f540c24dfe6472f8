export type WarehouseParams = {LoadAudit: {routeId: string}};
