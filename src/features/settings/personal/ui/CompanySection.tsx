import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RECORD_ICONS} from '@/entities/company/model/recordIcons';
import {useLimitsFormatter} from '@/entities/party/model/useLimitsFormatter';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {usePermission} from '@/shared/services/storeHooks';
import {RowCard} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {SettingsRow} from './SettingsRow';

const RECORD_LISTS = [
  {kind: 'user', screen: 'UserList'},
  {kind: 'client', screen: 'ClientList'},
  {kind: 'zone', screen: 'ZoneList'},
  {kind: 'instruction', screen: 'InstructionList'},
  {kind: 'failureReason', screen: 'FailureReasonList'},
] as const;

export function CompanySection(): ReactElement {
  const {t} = useTranslation();
  const {formatMeters} = useFormatters();
  const formatLimits = useLimitsFormatter();
  const navigation = useAppNavigation();
  const company = useCompany();
  const canEditBilling = usePermission('editBilling');

  return (
    <Section title={t('settings.operation')}>
      <RowCard>
        <SettingsRow
          icon="warehouse"
          title={t('companyForm.title')}
          subtitle={company.name}
          onPress={() => navigation.navigate('CompanyForm')}
        />
        {RECORD_LISTS.map(({kind, screen}) => (
          <SettingsRow
            key={kind}
            icon={RECORD_ICONS[kind]}
            title={t(`records.${kind}.listTitle`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        <SettingsRow
          icon="map-marker-distance"
          title={t('distanceRule.title')}
          subtitle={joinDetails(
            t(`distanceRule.modes.${company.distanceMode}`),
            formatMeters(company.distanceLimitM),
          )}
          onPress={() => navigation.navigate('DistanceRuleForm')}
        />
        <SettingsRow
          icon="clock-outline"
          title={t('workingHours.title')}
          subtitle={formatLimits(company)}
          onPress={() => navigation.navigate('WorkingHoursForm')}
        />
        <SettingsRow
          icon="card-account-details-outline"
          title={t('billingDetails.title')}
          onPress={() =>
            navigation.navigate('BillingDetailsForm', {
              type: 'company',
              id: company.id,
              name: company.name,
            })
          }
        />
        {canEditBilling && (
          <SettingsRow
            icon="cash-multiple"
            title={t('rates.title')}
            onPress={() => navigation.navigate('Rates')}
          />
        )}
      </RowCard>
    </Section>
  );
}
