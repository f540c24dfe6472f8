import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useTextSharing} from '@/shared/services/useTextSharing';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';
import {usePortalAddress} from '../model/usePortalAddress';
import {SettingsRow} from './SettingsRow';

export function PublicPagesSection(): ReactElement | null {
  const {t} = useTranslation();
  const portalUrl = usePortalAddress();
  const shareText = useTextSharing();
  const sheet = useDisclosure();

  if (portalUrl === undefined) {
    return null;
  }
  return (
    <Section title={t('publicPages.section')}>
      {portalUrl === null ? (
        <Banner
          tone="neutral"
          icon="link-variant-off"
          title={t('publicPages.offTitle')}
          message={t('publicPages.offMessage')}
        />
      ) : (
        <>
          <RowCard>
            <SettingsRow
              icon="web"
              title={t('publicPages.title')}
              subtitle={portalUrl}
              onPress={sheet.open}
            />
          </RowCard>
          <Sheet
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            title={t('publicPages.title')}
            message={t('publicPages.explanation')}>
            <AppText color="brand">{portalUrl}</AppText>
            <Button
              icon="share-variant"
              label={t('publicPages.shareAddress')}
              onPress={() => shareText(portalUrl)}
            />
          </Sheet>
        </>
      )}
    </Section>
  );
}
