import {foldText, importEndpoints, type ImportBatch} from '@tramo/domain';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';

const MAX_INITIAL_COUNT = 3;

/** "Isla Shop" gives `IS-`, and "Acme" gives `ACM-`. */
function suggestCodePrefix(clientName: string): string {
  const nameWords = foldText(clientName).match(/[a-z]+/g) ?? [];
  const letters =
    nameWords.length > 1 ? nameWords.map(word => word.charAt(0)) : nameWords;
  const initials = letters.join('').slice(0, MAX_INITIAL_COUNT).toUpperCase();
  return initials && `${initials}-`;
}

export function useCodePrefixForm(
  {id, clientName}: ImportBatch,
  onSuccess: () => void,
): ApiForm<{codePrefix: string}> {
  return useApiForm({
    schema: importEndpoints.setCodePrefix.body,
    defaultValues: {codePrefix: suggestCodePrefix(clientName)},
    endpoint: importEndpoints.setCodePrefix,
    buildRequest: body => ({params: {id}, body}),
    onSuccess,
  });
}
