import type {Client} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';

export function ClientBillingButton({
  client: {id, name},
}: {
  client: Client;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="soft"
      icon="card-account-details-outline"
      label={t('billingDetails.title')}
      onPress={() =>
        navigation.navigate('BillingDetailsForm', {type: 'client', id, name})
      }
    />
  );
}
