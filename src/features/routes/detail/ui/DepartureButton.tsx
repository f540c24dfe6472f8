import {
  countBoxesToUnload,
  countUnloadedBoxes,
  type Route,
} from '@tramo/domain';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DispatchButton} from '@/entities/route/ui/DispatchButton';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button, type ButtonProps} from '@/shared/ui/Button';

interface DepartureButtonProps {
  route: Route;
  /** Draws the button. */
  Control?: ComponentType<ButtonProps>;
}

/** The next step towards departure: the load audit until the vehicle has exactly the route's boxes, then the dispatch. */
export function DepartureButton({
  route,
  Control = Button,
}: DepartureButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return countUnloadedBoxes(route) > 0 || countBoxesToUnload(route) > 0 ? (
    <Control
      icon="barcode-scan"
      label={t('loadAudit.title')}
      onPress={() => navigation.navigate('LoadAudit', {routeId: route.id})}
    />
  ) : (
    <DispatchButton route={route} Control={Control} />
  );
}
