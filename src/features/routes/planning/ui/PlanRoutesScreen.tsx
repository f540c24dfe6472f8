import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useRoutePlanning} from '../model/useRoutePlanning';
import {PlannedRouteList} from './PlannedRouteList';
import {ProposalList} from './ProposalList';

export function PlanRoutesScreen({
  route: {params},
}: ScreenProps<'PlanRoutes'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const planning = useRoutePlanning(params.type);
  const {progress, assignedCount} = planning;

  function getPrimaryAction(): ButtonProps {
    if (!progress) {
      return {
        icon: 'auto-fix',
        label: t('planRoutes.create', {count: assignedCount}),
        disabled: assignedCount === 0,
        onPress: planning.createRoutes,
      };
    }
    if (progress.error) {
      return {
        icon: 'refresh',
        label: t('planRoutes.planRemainder'),
        onPress: planning.planRemainder,
      };
    }
    return {
      icon: 'check',
      label: t(progress.isRunning ? 'planRoutes.creating' : 'planRoutes.done'),
      isBusy: progress.isRunning,
      onPress: () =>
        navigation.popTo('Main', {screen: 'Routes', params: {routeFilter: {}}}),
    };
  }

  return (
    <Screen
      title={t('planRoutes.title')}
      subtitle={t(`routesBoard.tabs.${params.type}`)}
      footer={planning.query.data && <Button {...getPrimaryAction()} />}>
      {progress ? (
        <PlannedRouteList progress={progress} />
      ) : (
        <QueryView query={planning.query}>
          {() => <ProposalList planning={planning} />}
        </QueryView>
      )}
    </Screen>
  );
}
