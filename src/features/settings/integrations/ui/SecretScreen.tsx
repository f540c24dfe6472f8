import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useTextSharing} from '@/shared/services/useTextSharing';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';

interface SecretScreenProps {
  title: string;
  clientName: string;
  secret: string;
}

/** Shows a new API key or signing secret, which the server does not return again. */
export function SecretScreen({
  title,
  clientName,
  secret,
}: SecretScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const shareText = useTextSharing();

  return (
    <Screen
      title={title}
      subtitle={clientName}
      footer={
        <>
          <Button
            icon="share-variant"
            label={t('common.share')}
            onPress={() => shareText(secret)}
          />
          <Button
            variant="outline"
            label={t('integrations.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }>
      <ScrollBody>
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('integrations.shownOnceTitle')}
          message={t('integrations.shownOnceMessage')}
        />
        <Card>
          <AppText selectable weight="medium">
            {secret}
          </AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
