import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Tabs} from '@/shared/ui/Tabs';
import {useRoutesBoard} from '../model/useRoutesBoard';
import {CreateRouteFooter} from './CreateRouteFooter';
import {RouteList} from './RouteList';
import {ZoneList} from './ZoneList';

export function RoutesBoardScreen(): ReactElement {
  const {t} = useTranslation();
  const [tab, setTab] = useState<'delivery' | 'routes'>('delivery');
  const board = useRoutesBoard();

  return (
    <Screen
      title={t('menu.Routes')}
      footer={
        tab === 'delivery' &&
        board.selectedShipments.length > 0 && (
          <CreateRouteFooter board={board} />
        )
      }>
      <Tabs
        tabs={[
          {
            value: 'delivery',
            label: t('routesBoard.tabs.delivery'),
            count: board.query.data?.length,
          },
          {value: 'routes', label: t('routesBoard.tabs.routes')},
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'routes' ? (
        <RouteList onCreateRoute={() => setTab('delivery')} />
      ) : (
        <QueryView query={board.query}>
          {shipments => <ZoneList shipments={shipments} board={board} />}
        </QueryView>
      )}
    </Screen>
  );
}
