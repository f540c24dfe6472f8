import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVisitLinks} from '@/entities/assigned-route/model/useVisitLinks';
import type {Visit} from '@/entities/assigned-route/model/visits';
import {buildSmsUrl, buildWhatsAppUrl} from '@/entities/phone/model/phoneLinks';
import {CallIconButton} from '@/entities/phone/ui/CallButton';
import {PhoneAction} from '@/entities/phone/ui/PhoneAction';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/layout';

const MESSAGE_CHANNELS = [
  {
    labelKey: 'visit.sendOnMyWay',
    icon: 'message-text-fast-outline',
    buildUrl: buildSmsUrl,
  },
  {
    labelKey: 'visit.sendWhatsApp',
    icon: 'whatsapp',
    buildUrl: buildWhatsAppUrl,
  },
] as const;

export function VisitLinkButtons({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const links = useVisitLinks(visit);
  const {precision} = visit.firstStop.shipment;

  return (
    <>
      <Row>
        <Button
          fill
          variant="soft"
          icon="navigation-variant"
          label={t('visit.navigate')}
          onPress={links.navigateToPin}
        />
        <CallIconButton variant="outline" phone={visit.phone} />
        {MESSAGE_CHANNELS.map(({labelKey, icon, buildUrl}) => (
          <PhoneAction
            key={icon}
            phone={visit.phone}
            label={t(labelKey)}
            buildUrl={number => buildUrl(number, links.onMyWayText)}>
            {action => <IconButton {...action} variant="outline" icon={icon} />}
          </PhoneAction>
        ))}
      </Row>
      {(precision === 'area' || precision === 'approximate') && (
        <Button
          variant="soft"
          icon="map-search-outline"
          label={t('visit.navigateToAddress')}
          onPress={links.navigateToAddress}
        />
      )}
    </>
  );
}
