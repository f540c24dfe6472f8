import {
  handoverEndpoints,
  mediaEndpoints,
  newHandoverSchema,
  type Handover,
  type NewHandover,
} from '@tramo/domain';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {useAction, useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {MEDIA_FORMATS} from '@/shared/offline/queuedProof';
import {useServices, type AppServices} from '@/shared/services/AppServices';

const formSchema = newHandoverSchema.pick({receiverName: true}).extend({
  /** A retry keeps `mediaId`, which makes its request identical to the first. */
  signature: z.object({mediaId: z.string(), pngBytes: z.custom<Uint8Array>()}),
});
type FormValues = z.output<typeof formSchema>;

interface HandoverForm {
  control: Control<FormValues>;
  setSignature: (pngBytes: Uint8Array | null) => void;
  isSignatureMissing: boolean;
  isSaving: boolean;
  submitForm: () => void;
}

async function uploadSignature(
  {api, device: {files}}: AppServices,
  {mediaId, pngBytes}: FormValues['signature'],
): Promise<string> {
  const {extension, mediaType} = MEDIA_FORMATS.signature;
  const name = `${mediaId}.${extension}`;
  const uri = files.getUri('cache', name);
  await files.writeFile(uri, pngBytes);
  try {
    const {url} = await api.request(mediaEndpoints.upload, {
      body: {id: mediaId},
      file: {uri, name, mediaType},
    });
    return url;
  } finally {
    await files.deleteFile(uri);
  }
}

/** `receiverName` is the name that the form starts with. */
export function useHandoverForm(
  {receiverName, ...fields}: Omit<NewHandover, 'signatureUrl'>,
  onSaved: (handover: Handover) => void,
): HandoverForm {
  const services = useServices();
  const form = useSchemaForm(formSchema, {receiverName});
  const createMutation = useApiMutation(handoverEndpoints.create, {
    onSuccess: onSaved,
  });
  const uploadAction = useAction(async ({signature, ...values}: FormValues) => {
    const signatureUrl = await uploadSignature(services, signature);
    createMutation.mutate({body: {...fields, ...values, signatureUrl}});
  });

  return {
    control: form.control,
    setSignature: pngBytes =>
      pngBytes
        ? form.setValue(
            'signature',
            {mediaId: services.device.generateId(), pngBytes},
            {shouldValidate: true},
          )
        : form.unregister('signature'),
    isSignatureMissing: form.formState.errors.signature !== undefined,
    isSaving: uploadAction.isPending || createMutation.isPending,
    submitForm: () =>
      void form.handleSubmit(values => uploadAction.mutate(values))(),
  };
}
