import {sumBy} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '@/entities/company/ui/DateField';
import {useDriverOptions} from '@/entities/party/model/useDriverOptions';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Badge} from '@/shared/ui/Badge';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import {CardList} from '@/shared/ui/VirtualList';
import type {Proposal} from '../model/proposals';
import type {RoutePlanning} from '../model/useRoutePlanning';

export function ProposalList({
  planning,
}: {
  planning: RoutePlanning;
}): ReactElement {
  const {t} = useTranslation();
  const {options: driverOptions} = useDriverOptions({date: planning.date});
  const driverSheet = useDisclosure();
  const [editedProposal, setEditedProposal] = useState<Proposal>();
  const {proposals} = planning;
  const stopCount = sumBy(proposals, proposal =>
    proposal.driverId ? proposal.stopCount : 0,
  );

  function getProposalTitle({zone, partIndex, partCount}: Proposal): string {
    return joinDetails(
      zone.zoneName ?? t('shipment.noZone'),
      partCount > 1 &&
        t('planRoutes.part', {number: partIndex + 1, total: partCount}),
    );
  }

  function editProposal(proposal: Proposal): void {
    setEditedProposal(proposal);
    driverSheet.open();
  }

  return (
    <>
      <CardList
        items={proposals}
        getKey={proposal => proposal.key}
        onRefresh={planning.query.refetch}
        header={
          <>
            <DateField
              label={t('route.date')}
              hint={t('planRoutes.dateHint')}
              value={planning.date}
              onChange={planning.setDate}
            />
            <Section
              title={t('planRoutes.proposals')}
              detail={t('counts.stops', {count: stopCount})}
            />
          </>
        }
        renderItem={proposal => (
          <ListRow
            leading={
              <Icon
                name="truck-outline"
                color={proposal.driverId ? 'brand' : 'muted'}
              />
            }
            title={getProposalTitle(proposal)}
            subtitle={joinDetails(
              proposal.driverId
                ? driverOptions.find(({value}) => value === proposal.driverId)
                    ?.label
                : t('planRoutes.notPlanned'),
              t('counts.stops', {count: proposal.stopCount}),
            )}
            trailing={
              proposal.driverId ? (
                <Icon name="account-edit-outline" />
              ) : (
                <Badge tone="warning" label={t('planRoutes.noDriver')} />
              )
            }
            onPress={() => editProposal(proposal)}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t('routesBoard.emptyTitle')}
            message={t('planRoutes.emptyMessage')}
          />
        }
      />
      <OptionSheet
        isOpen={driverSheet.isOpen}
        onClose={driverSheet.close}
        title={editedProposal && getProposalTitle(editedProposal)}
        options={[
          {
            value: null,
            label: t('planRoutes.noDriver'),
            description: t('planRoutes.noDriverConsequence'),
          },
          ...driverOptions,
        ]}
        value={editedProposal?.driverId}
        onChange={driverId =>
          editedProposal && planning.chooseDriver(editedProposal, driverId)
        }
      />
    </>
  );
}
