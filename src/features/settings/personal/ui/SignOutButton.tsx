import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useSignOut} from '../model/useSignOut';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {queuedProofCount, signOut} = useSignOut();

  return (
    <>
      <Button
        variant="outline"
        icon="logout"
        label={t('settings.signOut')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmButton={{label: t('settings.signOut'), onPress: signOut}}>
        {queuedProofCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            title={t('signIn.queuedProofs', {count: queuedProofCount})}
            message={t('settings.proofsStay', {count: queuedProofCount})}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
