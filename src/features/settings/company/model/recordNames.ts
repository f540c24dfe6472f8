import {instructionEndpoints, userEndpoints} from '@tramo/domain';
import {useListQuery} from '@/shared/api/queryHooks';

/** Returns undefined for a null id, and until the list has loaded. */
type NameLookup = (id: string | null) => string | undefined;

export function useInstructionLabelLookup(): NameLookup {
  const {data: instructions} = useListQuery(instructionEndpoints.list, {
    query: {},
  });
  return id => instructions?.find(instruction => instruction.id === id)?.label;
}

export function useDriverNameLookup(): NameLookup {
  const {data: drivers} = useListQuery(userEndpoints.list, {
    query: {role: 'driver'},
  });
  return id => drivers?.find(driver => driver.id === id)?.name;
}
