import type {settingPreviewEndpoints, SettingEffect} from '@tramo/domain';
import type {RequestInput} from '@/shared/api/createTransport';
import {useAction} from '@/shared/api/mutationHooks';
import {useServices} from '@/shared/services/AppServices';

export type PreviewEndpoint =
  (typeof settingPreviewEndpoints)[keyof typeof settingPreviewEndpoints];

interface EffectPreview<E extends PreviewEndpoint> {
  effects: SettingEffect[];
  isLoading: boolean;
  loadEffects: (
    input: RequestInput<E>,
    onLoaded: (effects: SettingEffect[]) => void,
  ) => void;
}

/** Asks the server what a change of settings would do to shipments. */
export function useEffectPreview<E extends PreviewEndpoint>(
  endpoint: E,
): EffectPreview<E> {
  const {api} = useServices();
  const {
    data = [],
    isPending,
    mutate,
  } = useAction(async (input: RequestInput<E>) => {
    const {effects} = await api.request<PreviewEndpoint>(endpoint, input);
    return effects;
  });

  return {
    effects: data,
    isLoading: isPending,
    loadEffects: (input, onLoaded) => mutate(input, {onSuccess: onLoaded}),
  };
}
