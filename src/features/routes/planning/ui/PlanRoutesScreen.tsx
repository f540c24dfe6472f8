import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Button} from '@/shared/ui/Button';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useRoutePlanning} from '../model/useRoutePlanning';
import {PlanForm} from './PlanForm';

export function PlanRoutesScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatWeight} = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  const planning = useRoutePlanning();
  const {zones, drivers, isProposing} = planning;

  return (
    <Screen
      title={t('planRoutes.title')}
      subtitle={
        zones.query.data &&
        joinDetails(
          formatRelativeDate(planning.date),
          t('counts.stops', {count: zones.stopCount}),
          formatWeight(zones.weightLb),
        )
      }
      footer={
        <Button
          icon="auto-fix"
          label={t(isProposing ? 'planRoutes.proposing' : 'planRoutes.propose')}
          disabled={!planning.canPropose}
          isBusy={isProposing}
          onPress={planning.proposeRoutes}
        />
      }>
      <QueryView query={zones.query}>
        {() => (
          <QueryView query={drivers.query}>
            {({earliestStart}) => (
              <PlanForm planning={planning} earliestStart={earliestStart} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
