export type DriverParams = {StopProof: {stopId: string}};
