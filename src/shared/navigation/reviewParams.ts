export type ReviewParams = {OfficeProof: {shipmentId: string}};
