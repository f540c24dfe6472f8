import type {Job} from '../platform/jobs/job.ts';
import {removeExpiredRecordsJob} from './removeExpiredRecords.ts';

export const jobs: Job[] = [removeExpiredRecordsJob];
