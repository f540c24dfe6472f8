import type {Zone} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DriverField} from '@/entities/party/ui/PartyFields';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormSwitch, FormTextField} from '@/shared/ui/formFields';
import {Section} from '@/shared/ui/Section';
import {getZoneVertices} from '../model/polygonVertices';
import {useDriverNameLookup} from '../model/recordNames';
import {useZoneForm} from '../model/useZoneForm';
import {EffectBanners} from './EffectBanners';
import {PolygonEditor} from './PolygonEditor';
import {ReadOnlyField} from './ReadOnlyField';
import {RecordFormScreen} from './RecordFormScreen';
import {ZoneMap} from './ZoneMap';

function ZoneDetails({
  zone,
  otherZones,
}: {
  zone: Zone;
  otherZones: Zone[];
}): ReactElement {
  const {t} = useTranslation();
  const getDriverName = useDriverNameLookup();
  return (
    <>
      <ReadOnlyField
        label={t('records.zone.driver')}
        value={getDriverName(zone.defaultDriverId)}
      />
      <ReadOnlyField
        label={t('records.zone.postalCodes')}
        value={zone.postalCodes.join(', ')}
      />
      {zone.polygon && (
        <>
          <ReadOnlyField
            label={t('records.zone.area')}
            value={t('polygonEditor.cornerCount', {count: zone.polygon.length})}
          />
          <ZoneMap vertices={getZoneVertices(zone)} otherZones={otherZones} />
        </>
      )}
    </>
  );
}

export function ZoneFormScreen({route}: ScreenProps<'ZoneForm'>): ReactElement {
  const {t} = useTranslation();
  const {zone} = route.params;
  const form = useZoneForm(zone);
  const {control, postalCodeCount, otherZones, overlappingZones} = form;

  return (
    <RecordFormScreen
      kind="zone"
      recordName={zone?.name}
      form={form}
      deletionWarning={<EffectBanners effects={form.deletionEffects} />}
      loadDeletionWarning={form.loadDeletionEffects}
      readOnlyContent={
        zone && <ZoneDetails zone={zone} otherZones={otherZones} />
      }>
      <FormCard>
        <FormTextField
          control={control}
          name="name"
          label={t('records.name')}
          autoCapitalize="words"
        />
        <FormField control={control} name="defaultDriverId">
          {field => (
            <DriverField
              {...field}
              label={t('records.zone.driver')}
              onClear={() => field.onChange(null)}
            />
          )}
        </FormField>
        <FormTextField
          control={control}
          name="postalCodes"
          label={t('records.zone.postalCodes')}
          hint={
            postalCodeCount > 0
              ? t('records.zone.postalCodeCount', {count: postalCodeCount})
              : t('records.zone.postalCodesHint')
          }
          multiline
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {overlappingZones.length > 0 && (
          <Banner
            tone="warning"
            icon="alert-outline"
            title={t('records.zone.overlapTitle', {
              names: overlappingZones.map(({name}) => name).join(', '),
            })}
            message={t('records.zone.overlapMessage')}
          />
        )}
        {zone && (
          <FormSwitch
            control={control}
            name="active"
            label={t('records.zone.active')}
            hint={t('records.zone.activeHint')}
          />
        )}
      </FormCard>
      <Section title={t('records.zone.area')} detail={t('common.optional')}>
        <FormField control={control} name="polygon">
          {field => <PolygonEditor {...field} otherZones={otherZones} />}
        </FormField>
      </Section>
    </RecordFormScreen>
  );
}
