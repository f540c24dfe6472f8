import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeRequirements} from '@/entities/company/model/describeRequirements';
import {
  useClients,
  useFailureReasonRecords,
  useInstructions,
  useUsers,
  useZones,
} from '@/entities/company/model/settingsLists';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Avatar} from '@/shared/ui/Avatar';
import {
  useClientNameLookup,
  useDriverNameLookup,
  useInstructionLabelLookup,
} from '../model/recordNames';
import {RecordListScreen} from './RecordListScreen';

const MAX_LISTED_POSTAL_CODE_COUNT = 3;

export function UserListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useUsers();
  const getClientName = useClientNameLookup();
  return (
    <RecordListScreen
      kind="user"
      query={query}
      getRow={user => ({
        title: user.name,
        subtitle: joinDetails(
          t(`role.${user.role}`),
          getClientName(user.clientId),
          user.phone,
        ),
        leading: <Avatar name={user.name} />,
        keywords: user.email,
      })}
      onOpenForm={user => navigation.navigate('UserForm', {user})}
    />
  );
}

export function ClientListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useClients();
  const getInstructionLabel = useInstructionLabelLookup();
  return (
    <RecordListScreen
      kind="client"
      query={query}
      getRow={client => ({
        title: client.name,
        subtitle: getInstructionLabel(client.defaultInstructionId),
      })}
      onOpenForm={client => navigation.navigate('ClientForm', {client})}
    />
  );
}

export function ZoneListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useZones();
  const getDriverName = useDriverNameLookup();
  return (
    <RecordListScreen
      kind="zone"
      query={query}
      getRow={({name, postalCodes, polygon, defaultDriverId}) => ({
        title: name,
        subtitle: joinDetails(
          polygon && t('records.zone.area'),
          postalCodes.length > MAX_LISTED_POSTAL_CODE_COUNT
            ? t('records.zone.postalCodeCount', {count: postalCodes.length})
            : postalCodes.join(', '),
          getDriverName(defaultDriverId),
        ),
        keywords: postalCodes.join(' '),
      })}
      onOpenForm={zone => navigation.navigate('ZoneForm', {zone})}
    />
  );
}

export function InstructionListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useInstructions();
  return (
    <RecordListScreen
      kind="instruction"
      query={query}
      getRow={instruction => ({
        title: instruction.label,
        subtitle: describeRequirements(t, instruction),
      })}
      onOpenForm={instruction =>
        navigation.navigate('InstructionForm', {instruction})
      }
    />
  );
}

export function FailureReasonListScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason} = useFormatters();
  const navigation = useAppNavigation();
  const query = useFailureReasonRecords();
  return (
    <RecordListScreen
      kind="failureReason"
      query={query}
      getRow={reason => ({
        title: formatFailureReason(reason.label),
        subtitle: t(`nextStep.${reason.nextStep}.name`),
      })}
      onOpenForm={reason => navigation.navigate('FailureReasonForm', {reason})}
    />
  );
}
