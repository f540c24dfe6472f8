import {
  havePostalOverlap,
  newZoneSchema,
  parsePostalCodes,
  settingPreviewEndpoints,
  zoneEndpoints,
  type SettingEffect,
  type Zone,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useZones} from '@/entities/company/model/settingsLists';
import {createUserMessage} from '@/shared/lib/useSchemaForm';
import {
  formatVertices,
  getZoneVertices,
  parseVertices,
} from './polygonVertices';
import {
  useEffectConfirmation,
  type ConfirmedSubmission,
} from './useEffectConfirmation';
import {useEffectPreview} from './useEffectPreview';
import {useRecordForm, type RecordForm} from './useRecordForm';

type ZoneBody = z.output<typeof newZoneSchema>;

/** The form holds the postal codes and the polygon as the text that the user edits. */
type ZoneValues = Omit<
  z.input<typeof newZoneSchema>,
  'postalCodes' | 'polygon'
> & {
  postalCodes: string;
  polygon: string;
};

interface ZoneForm
  extends RecordForm<ZoneValues, ZoneBody>, ConfirmedSubmission {
  deletionEffects: SettingEffect[];
  loadDeletionEffects: (onLoaded: () => void) => void;
  postalCodeCount: number;
  otherZones: Zone[];
  /** The other active zones that list one of this zone's postal codes. */
  overlappingZones: Zone[];
}

function parsePolygon(text: string): Zone['polygon'] {
  const {vertices} = parseVertices(text);
  return vertices.length > 0 ? vertices.map(({lat, lng}) => [lat, lng]) : null;
}

function createZoneFormSchema(t: TFunction): z.ZodType<ZoneBody, ZoneValues> {
  const {shape} = newZoneSchema;
  return newZoneSchema.extend({
    postalCodes: z
      .string()
      .transform(parsePostalCodes)
      .refine(
        codes => shape.postalCodes.safeParse(codes).success,
        createUserMessage(t('records.zone.invalidPostalCodes')),
      ),
    polygon: z
      .string()
      .refine(
        text => !parseVertices(text).hasInvalidLine,
        createUserMessage(t('polygonEditor.invalidLine')),
      )
      .transform(parsePolygon)
      .refine(
        polygon => shape.polygon.safeParse(polygon).success,
        createUserMessage(t('polygonEditor.invalidCount')),
      ),
  });
}

export function useZoneForm(zone: Zone | undefined): ZoneForm {
  const {t} = useTranslation();
  const zones = useZones().data ?? [];
  const form = useRecordForm({
    endpoints: zoneEndpoints,
    record: zone,
    schema: createZoneFormSchema(t),
    defaultValues: {
      ...(zone ?? {name: '', defaultDriverId: null}),
      postalCodes: zone?.postalCodes.join(', ') ?? '',
      polygon: formatVertices(getZoneVertices(zone)),
    },
  });
  const {previewZone} = settingPreviewEndpoints;
  const submission = useEffectConfirmation(
    form,
    previewZone,
    ({postalCodes, polygon, active}) => ({
      body: {id: zone?.id, postalCodes, polygon, active},
    }),
  );
  const deletionPreview = useEffectPreview(previewZone);

  const postalCodeText = useWatch({control: form.control, name: 'postalCodes'});
  const entries = parsePostalCodes(postalCodeText);
  const otherZones = zones.filter(({id, active}) => active && id !== zone?.id);

  return {
    ...form,
    ...submission,
    deletionEffects: deletionPreview.effects,
    loadDeletionEffects: onLoaded =>
      deletionPreview.loadEffects(
        {body: {id: zone?.id, active: false}},
        onLoaded,
      ),
    postalCodeCount: entries.length,
    otherZones,
    overlappingZones: otherZones.filter(({postalCodes}) =>
      havePostalOverlap(entries, postalCodes),
    ),
  };
}
