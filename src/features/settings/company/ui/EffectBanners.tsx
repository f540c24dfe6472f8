import type {SettingEffect} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';

export function EffectBanners({
  effects,
}: {
  effects: SettingEffect[];
}): ReactElement[] {
  const {t} = useTranslation();
  const {formatLongDate} = useFormatters();
  return effects.map(({type, shipmentCount, today}) => (
    <Banner
      key={type}
      tone="warning"
      icon="alert-outline"
      title={t(`settingEffects.${type}`, {
        count: shipmentCount,
        date: today && formatLongDate(today),
      })}
    />
  ));
}
