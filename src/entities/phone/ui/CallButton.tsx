import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {buildCallUrl} from '../model/phoneLinks';
import {PhoneAction} from './PhoneAction';

export function CallButton({
  phone,
  ...appearance
}: {phone: string} & Pick<ButtonProps, 'variant' | 'fill'>): ReactElement {
  const {t} = useTranslation();
  return (
    <PhoneAction phone={phone} label={t('common.call')} buildUrl={buildCallUrl}>
      {action => <Button {...appearance} {...action} icon="phone" />}
    </PhoneAction>
  );
}

export function CallIconButton({
  phone,
  variant,
}: {phone: string} & Pick<
  ComponentProps<typeof IconButton>,
  'variant'
>): ReactElement {
  const {t} = useTranslation();
  return (
    <PhoneAction phone={phone} label={t('common.call')} buildUrl={buildCallUrl}>
      {action => (
        <IconButton {...action} variant={variant} icon="phone-outline" />
      )}
    </PhoneAction>
  );
}
