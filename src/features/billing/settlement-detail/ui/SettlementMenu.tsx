import type {SettlementView} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {HeaderMenu} from '@/shared/ui/ActionSheet';
import {useSettlementDocuments} from '../model/useSettlementDocuments';

export function SettlementMenu({
  settlement,
}: {
  settlement: SettlementView;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {otherLocale, openPdf, shareXlsx, isOpeningPdf, isSharingXlsx} =
    useSettlementDocuments();
  const isDraft = settlement.state === 'draft';

  return (
    <HeaderMenu
      title={settlement.partyName}
      isBusy={isOpeningPdf || isSharingXlsx}
      actions={[
        isDraft && {
          label: t('settlement.preview'),
          icon: 'file-eye-outline',
          onPress: () => openPdf({settlement}),
        },
        {
          label: t(`settlement.viewInLanguage.${otherLocale}`),
          icon: 'translate',
          onPress: () => openPdf({settlement, locale: otherLocale}),
        },
        {
          label: t('common.exportXlsx'),
          description: t('settlement.exportXlsxHint'),
          icon: 'file-table-outline',
          onPress: () => shareXlsx(settlement),
        },
        isDraft && {
          label: t('settlement.editRates'),
          icon: 'tag-outline',
          onPress: () =>
            navigation.navigate('PartyRates', {partyId: settlement.partyId}),
        },
      ]}
    />
  );
}
