import type {NewProof} from '@tramo/domain';

export type DriverParams = {
  /** `stopIds` are the stops of one door, which take one capture. */
  StopProof: {stopIds: string[]; kind: NewProof['kind']};
};
