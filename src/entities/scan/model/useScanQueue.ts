import type {CodeScan} from '@tramo/domain';
import pLimit from 'p-limit';
import {useEffect, useState} from 'react';
import {ApiError, isTransientError} from '@/shared/api/ApiError';
import type {SoundName} from '@/shared/device/system';
import {useDevice} from '@/shared/services/AppServices';
import {useScanFeedback} from './useScanFeedback';
import {useScanStorage} from './useScanStorage';

const MAX_RECENT_SCAN_COUNT = 20;

export interface ScanRequest extends CodeScan {
  /** Also the request's idempotency key, so that a retry cannot count a box twice. */
  id: string;
  /** True when the user answered the question that an earlier scan of the box raised. */
  confirmed: boolean;
  scannedAt: string;
}

export type ScanAnswers = Partial<
  Pick<ScanRequest, 'confirmed' | 'shipmentId'>
>;

export interface Scan<Result> extends ScanRequest {
  /** Absent when the scan failed with `error`. */
  result?: Result;
  error?: unknown;
}

interface ScanQueueOptions<Result> {
  /** Names what the scans are for, such as one route's load audit. */
  storageKey: string;
  sendScan: (request: ScanRequest) => Promise<Result>;
  getSoundName: (result: Result) => SoundName;
}

export interface ScanQueue<Result> {
  /** The latest scans that have a response, newest first. */
  recentScans: Scan<Result>[];
  /** The last scan, or the recent scan that the user selected since. */
  selectedScan: Scan<Result> | undefined;
  /** Scans that got no response, oldest first. They stay until they are sent or discarded. */
  unsentScans: ScanRequest[];
  pendingScanCount: number;
  /** True while a scan is pending or unsent. */
  hasOutstandingScans: boolean;
  submitCode: (code: string, answers?: ScanAnswers) => void;
  /** Replaces a scan that matched several shipments with a scan of the chosen one. */
  chooseShipment: (scan: ScanRequest, shipmentId: string) => void;
  retryUnsentScans: () => void;
  discardUnsentScans: () => void;
  /** Lists a result that another request produced, as if `code` had been scanned. */
  addResult: (code: string, result: Result) => void;
  selectScan: (scanId: string | null) => void;
  removeScans: (predicate: (scan: Scan<Result>) => boolean) => void;
}

/** A scan that an expired session refused can be sent after the next sign-in. */
function canRetryScan(error: unknown): boolean {
  return (
    isTransientError(error) ||
    (error instanceof ApiError && error.status === 401)
  );
}

/** Sends scans in order without blocking the next one, and plays each outcome's sound. */
export function useScanQueue<Result>({
  storageKey,
  sendScan,
  getSoundName,
}: ScanQueueOptions<Result>): ScanQueue<Result> {
  const {generateId} = useDevice();
  const playFeedback = useScanFeedback();
  const [enqueueTask] = useState(() => pLimit(1));
  const [recentScans, setRecentScans] = useState<Scan<Result>[]>([]);
  const [unsentScans, setUnsentScans] = useState<ScanRequest[]>([]);
  const [selectedScanId, setSelectedScanId] = useState<string | null>(null);
  const [pendingScanCount, setPendingScanCount] = useState(0);
  const scanStorage = useScanStorage<ScanRequest>(storageKey);

  useEffect(() => {
    void scanStorage
      .listScans()
      .then(storedScans =>
        setUnsentScans(requests => [...storedScans, ...requests]),
      );
  }, [scanStorage]);

  function createRequest(
    code: string,
    {confirmed = false, shipmentId}: ScanAnswers = {},
  ): ScanRequest {
    return {
      id: generateId(),
      code,
      confirmed,
      shipmentId,
      scannedAt: new Date().toISOString(),
    };
  }

  function addRecentScan(scan: Scan<Result>): void {
    setRecentScans(scans => [scan, ...scans].slice(0, MAX_RECENT_SCAN_COUNT));
    setSelectedScanId(scan.id);
    playFeedback(scan.result ? getSoundName(scan.result) : 'rejected');
  }

  function addUnsentScan(request: ScanRequest): void {
    setUnsentScans(requests => [...requests, request]);
    setSelectedScanId(null);
    playFeedback('rejected');
  }

  async function processScan(request: ScanRequest): Promise<void> {
    setPendingScanCount(count => count + 1);
    const [scan] = await Promise.all([
      enqueueTask(() => sendScan(request)).then(
        (result): Scan<Result> => ({...request, result}),
        (error: unknown): Scan<Result> => ({...request, error}),
      ),
      scanStorage.saveScan(request),
    ]);
    if (canRetryScan(scan.error)) {
      addUnsentScan(request);
    } else {
      addRecentScan(scan);
      void scanStorage.removeScan(request);
    }
    setPendingScanCount(count => count - 1);
  }

  function takeUnsentScans(): ScanRequest[] {
    setUnsentScans(requests =>
      requests.filter(request => !unsentScans.includes(request)),
    );
    return unsentScans;
  }

  return {
    recentScans,
    selectedScan: recentScans.find(scan => scan.id === selectedScanId),
    unsentScans,
    pendingScanCount,
    hasOutstandingScans: pendingScanCount + unsentScans.length > 0,
    submitCode: (code, answers) =>
      void processScan(createRequest(code, answers)),
    chooseShipment({id, code}, shipmentId) {
      setRecentScans(scans => scans.filter(scan => scan.id !== id));
      void processScan(createRequest(code, {shipmentId}));
    },
    retryUnsentScans: () =>
      takeUnsentScans().forEach(request => void processScan(request)),
    discardUnsentScans: () =>
      takeUnsentScans().forEach(
        request => void scanStorage.removeScan(request),
      ),
    addResult: (code, result) =>
      addRecentScan({...createRequest(code), result}),
    selectScan: setSelectedScanId,
    removeScans: predicate =>
      setRecentScans(scans => scans.filter(scan => !predicate(scan))),
  };
}
