import {
  useClients,
  useDrivers,
  useInstructions,
} from '@/entities/company/model/settingsLists';

/** Returns undefined for a null id, and until the list has loaded. */
type NameLookup = (id: string | null) => string | undefined;

export function useInstructionLabelLookup(): NameLookup {
  const {data: instructions} = useInstructions();
  return id => instructions?.find(instruction => instruction.id === id)?.label;
}

export function useDriverNameLookup(): NameLookup {
  const {data: drivers} = useDrivers();
  return id => drivers?.find(driver => driver.id === id)?.name;
}

export function useClientNameLookup(): NameLookup {
  const {data: clients} = useClients();
  return id => clients?.find(client => client.id === id)?.name;
}
