import type {NewProof} from '@tramo/domain';

export type DriverParams = {
  /** `stopIds` are the stops of one address, which take one capture. */
  StopProof: {stopIds: string[]; kind: NewProof['kind']};
  /** `seq` is the number of the first of `stopIds`. */
  FinishedStop: {stopIds: string[]; seq: number};
};
