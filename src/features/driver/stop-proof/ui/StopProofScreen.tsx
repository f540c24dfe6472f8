import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {useProofVisit} from '../model/useProofVisit';
import {ProofForm} from './ProofForm';

export function StopProofScreen({
  route: {params},
}: ScreenProps<'StopProof'>): ReactElement {
  const {t} = useTranslation();
  const visit = useProofVisit(params.stopIds);

  if (visit) {
    return <ProofForm openedVisit={visit} params={params} />;
  }
  return (
    <Screen title={t(`stopProof.title.${params.kind}`)}>
      <EmptyState
        icon="map-marker-off"
        title={t('stopProof.removedTitle')}
        message={t('stopProof.removedMessage')}
      />
    </Screen>
  );
}
