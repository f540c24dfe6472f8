import type {CountScanResult} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {Appearance} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';

const OUTCOME_APPEARANCE: Record<CountScanResult['outcome'], Appearance> = {
  counted: {tone: 'success', icon: 'check-circle'},
  already_counted: {tone: 'warning', icon: 'repeat'},
  unexpected: {tone: 'danger', icon: 'help-circle'},
};

interface CountResultBannerProps {
  code: string;
  result: CountScanResult;
}

export function CountResultBanner({
  code,
  result: {outcome, box, shipment},
}: CountResultBannerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      {...OUTCOME_APPEARANCE[outcome]}
      title={t(`inventoryCount.outcomes.${outcome}`)}
      message={
        box
          ? joinDetails(
              box.barcode,
              shipment?.recipientName,
              outcome === 'unexpected' && t(`boxState.${box.state}`),
            )
          : joinDetails(code, t('scan.unknownCode'))
      }
    />
  );
}
