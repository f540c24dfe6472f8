import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {CountDifference, CountDifferenceType} from '@tramo/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScanAnswers} from '@/entities/scan/model/useScanQueue';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {ActionSheet} from '@/shared/ui/ActionSheet';
import {Badge} from '@/shared/ui/Badge';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {useDifferenceActions} from '../model/useDifferenceActions';

interface DifferenceRowProps {
  difference: CountDifference;
  onPress: () => void;
}

function DifferenceRow({
  difference: {type, code, box, shipment},
  onPress,
}: DifferenceRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      title={code}
      subtitle={joinDetails(
        shipment?.recipientName,
        box?.holder?.driverName ?? shipment?.zoneName,
      )}
      trailing={
        type === 'missing' ? (
          <Icon name="chevron-right" />
        ) : (
          <Badge
            tone="warning"
            label={t(box ? `boxState.${box.state}` : 'receiving.unknown')}
          />
        )
      }
      onPress={onPress}
    />
  );
}

interface DifferenceListProps {
  type: CountDifferenceType;
  query: UseInfiniteQueryResult<CountDifference[]>;
  header: ReactNode;
  actionSheet: Disclosure;
  onCount: (code: string, answers: ScanAnswers) => void;
}

export function DifferenceList({
  type,
  query,
  header,
  actionSheet,
  onCount,
}: DifferenceListProps): ReactElement {
  const {t} = useTranslation();
  const listActions = useDifferenceActions(onCount);
  const [selectedDifference, setSelectedDifference] =
    useState<CountDifference>();

  function selectDifference(difference: CountDifference): void {
    setSelectedDifference(difference);
    actionSheet.open();
  }

  return (
    <>
      <PagedList
        keyboardShouldPersistTaps="always"
        query={query}
        header={header}
        renderItem={difference => (
          <DifferenceRow
            difference={difference}
            onPress={() => selectDifference(difference)}
          />
        )}
        emptyState={
          <EmptyState
            tone="success"
            icon="check"
            title={t(`inventoryCount.${type}.emptyTitle`)}
            message={t(`inventoryCount.${type}.emptyMessage`)}
          />
        }
      />
      <ActionSheet
        isOpen={actionSheet.isOpen}
        onClose={actionSheet.close}
        title={selectedDifference?.code}
        message={t(
          `inventoryCount.${selectedDifference?.type ?? type}.message`,
        )}
        actions={selectedDifference ? listActions(selectedDifference) : []}
      />
    </>
  );
}
