export type ReviewParams = {
  ReviewItem: {itemId: string; shipmentId: string};
  OfficeProof: {shipmentId: string};
  CreateDelivery: {shipmentId: string};
};
