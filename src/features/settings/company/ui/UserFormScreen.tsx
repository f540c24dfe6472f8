import {
  applyDefaultHours,
  hasOwnLimits,
  MIN_PASSWORD_LENGTH,
  ROLES,
  type User,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatCoordinates} from '@/entities/location/model/formatCoordinates';
import {PointEditor} from '@/entities/location/ui/PointEditor';
import {useLimitsFormatter} from '@/entities/party/model/useLimitsFormatter';
import {DriverLimitFields} from '@/entities/party/ui/DriverLimitFields';
import {ClientField} from '@/entities/party/ui/PartyFields';
import type {ScreenProps} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {Banner} from '@/shared/ui/Banner';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormSwitch, FormTextField} from '@/shared/ui/formFields';
import {FormPasswordField} from '@/shared/ui/FormPasswordField';
import {MoreOptions} from '@/shared/ui/MoreOptions';
import {Section} from '@/shared/ui/Section';
import {SelectField} from '@/shared/ui/SelectField';
import {useUserForm, type UserForm} from '../model/useUserForm';
import {ReadOnlyField} from './ReadOnlyField';
import {RecordFormScreen} from './RecordFormScreen';
import {ResetPasswordButton} from './ResetPasswordButton';

function UserDetails({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const company = useCompany();
  const formatLimits = useLimitsFormatter();
  return (
    <>
      <ReadOnlyField
        label={t('records.user.role')}
        value={t(`role.${user.role}`)}
      />
      <ReadOnlyField label={t('signIn.email')} value={user.email} />
      <ReadOnlyField label={t('records.user.phone')} value={user.phone} />
      {user.role === 'driver' && (
        <ReadOnlyField
          label={t('driverLimits.title')}
          value={formatLimits(
            applyDefaultHours(user, company, company.shiftStart),
          )}
        />
      )}
      {user.role === 'driver' && (
        <ReadOnlyField
          label={t('route.returnPoint')}
          value={
            user.returnPoint
              ? formatCoordinates(user.returnPoint)
              : t('companyForm.depot')
          }
        />
      )}
      <ResetPasswordButton user={user} />
    </>
  );
}

function ReturnPointSection({form}: {form: UserForm}): ReactElement {
  const {t} = useTranslation();
  const {homeDepot} = useCompany();
  return (
    <Section title={t('route.returnPoint')}>
      <FormCard>
        <FormSwitch
          control={form.control}
          name="endsAtDepot"
          label={t('records.user.endsAtDepot')}
          hint={t('records.user.returnPointHint')}
        />
        {!form.endsAtDepot && (
          <FormField control={form.control} name="returnPoint">
            {field => (
              <PointEditor
                {...field}
                value={field.value ?? null}
                fallbackCenter={homeDepot}
              />
            )}
          </FormField>
        )}
      </FormCard>
    </Section>
  );
}

function OwnAccountBanner({
  change,
}: {
  change: 'deactivation' | 'roleChange';
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="account-alert-outline"
      title={t('ownAccount.title')}
      message={t(`ownAccount.${change}`)}
    />
  );
}

export function UserFormScreen({route}: ScreenProps<'UserForm'>): ReactElement {
  const {t} = useTranslation();
  const {user} = route.params;
  const form = useUserForm(user);
  const {control, isDriver, isActive, isOwnAccount, openRouteCount} = form;
  const openRouteWarning = openRouteCount > 0 && (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('records.user.openRoutes', {count: openRouteCount})}
      message={t('records.user.openRoutesMessage')}
    />
  );

  return (
    <RecordFormScreen
      kind="user"
      recordName={user?.name}
      form={form}
      deletionWarning={
        isOwnAccount ? (
          <OwnAccountBanner change="deactivation" />
        ) : (
          openRouteWarning
        )
      }
      readOnlyContent={user && <UserDetails user={user} />}>
      <FormCard>
        <FormTextField
          control={control}
          name="name"
          label={t('records.name')}
          autoCapitalize="words"
        />
        <FormField control={control} name="role">
          {field => (
            <SelectField
              {...field}
              label={t('records.user.role')}
              options={ROLES.map(role => ({
                value: role,
                label: t(`role.${role}`),
                description: t(`records.user.roleHints.${role}`),
              }))}
            />
          )}
        </FormField>
        {form.isClient && (
          <FormField control={control} name="clientId">
            {field => <ClientField {...field} value={field.value ?? null} />}
          </FormField>
        )}
        {user && (
          <FormSwitch
            control={control}
            name="active"
            label={t('records.user.active')}
            hint={t('records.user.activeHint')}
          />
        )}
        {!(isDriver && isActive) && openRouteWarning}
        {isOwnAccount && (!isActive || form.hasNewRole) && (
          <OwnAccountBanner change={isActive ? 'roleChange' : 'deactivation'} />
        )}
        <FormTextField
          control={control}
          name="phone"
          label={t('records.user.phone')}
          icon="phone-outline"
          inputMode="tel"
        />
      </FormCard>
      <Section title={t('records.user.credentials')}>
        <FormCard>
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.email')}
            icon="email-outline"
            inputMode="email"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
          />
          {user ? (
            <ResetPasswordButton user={user} />
          ) : (
            <FormPasswordField
              control={control}
              name="password"
              label={t('signIn.password')}
              hint={t('validation.too_short', {limit: MIN_PASSWORD_LENGTH})}
              autoComplete="off"
            />
          )}
        </FormCard>
      </Section>
      {isDriver && <ReturnPointSection form={form} />}
      {isDriver && (
        <MoreOptions
          title={t('driverLimits.title')}
          isInitiallyOpen={user !== undefined && hasOwnLimits(user)}>
          <FormProvider {...form}>
            <DriverLimitFields />
          </FormProvider>
        </MoreOptions>
      )}
    </RecordFormScreen>
  );
}
