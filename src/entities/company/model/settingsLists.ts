import type {UseQueryResult} from '@tanstack/react-query';
import {
  clientEndpoints,
  failureReasonEndpoints,
  instructionEndpoints,
  userEndpoints,
  zoneEndpoints,
  type Client,
  type FailureReason,
  type Instruction,
  type User,
  type Zone,
} from '@tramo/domain';
import {useListQuery} from '@/shared/api/queryHooks';

export function useUsers(): UseQueryResult<User[]> {
  return useListQuery(userEndpoints.list, {query: {}});
}

export function useDrivers(enabled = true): UseQueryResult<User[]> {
  return useListQuery(userEndpoints.list, {query: {role: 'driver'}}, {enabled});
}

export function useClients(): UseQueryResult<Client[]> {
  return useListQuery(clientEndpoints.list, {query: {}});
}

export function useZones(enabled = true): UseQueryResult<Zone[]> {
  return useListQuery(zoneEndpoints.list, {query: {}}, {enabled});
}

export function useInstructions(enabled = true): UseQueryResult<Instruction[]> {
  return useListQuery(instructionEndpoints.list, {query: {}}, {enabled});
}

export function useFailureReasonRecords(): UseQueryResult<FailureReason[]> {
  return useListQuery(failureReasonEndpoints.list, {query: {}});
}
