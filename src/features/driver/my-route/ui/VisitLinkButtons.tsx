import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVisitLinks} from '@/entities/assigned-route/model/useVisitLinks';
import type {Visit} from '@/entities/assigned-route/model/visits';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/layout';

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
        {visit.phone !== '' && (
          <>
            <Button
              fill
              variant="soft"
              icon="phone"
              label={t('common.call')}
              onPress={links.callRecipient}
            />
            <IconButton
              variant="outline"
              icon="message-text-fast-outline"
              label={t('visit.sendOnMyWay')}
              onPress={links.messageRecipient}
            />
          </>
        )}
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
