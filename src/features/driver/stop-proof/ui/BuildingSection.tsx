import type {Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useVisitTerms} from '@/entities/assigned-route/model/useVisitTerms';
import {createVisit} from '@/entities/assigned-route/model/visits';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {needsBoxList} from '../model/draftRules';
import type {StopProof} from '../model/useStopProof';
import {DeliveryBoxRow} from './DeliveryBoxRow';

function BuildingStopRow({
  proof,
  stop,
}: {
  proof: StopProof;
  stop: Stop;
}): ReactElement {
  const {building, draft} = proof;
  const {addressText, recipientName, trackingCode, boxes} = stop.shipment;
  const {collectionText} = useVisitTerms(createVisit([stop]));
  const isAdded = building.addedStops.includes(stop);

  return (
    <>
      <ListRow
        title={addressText}
        subtitle={joinDetails(
          recipientName,
          trackingCode,
          stop.instructionLabel,
          collectionText,
        )}
        trailing={<Badge tone="brand" label={String(stop.seq)} />}
        selection={{role: 'checkbox', isChecked: isAdded}}
        onPress={() =>
          isAdded ? building.removeStop(stop) : building.addStops([stop])
        }
      />
      {isAdded && needsBoxList(draft, [stop]) && (
        <View style={styles.boxes}>
          {boxes.map(box => (
            <DeliveryBoxRow key={box.id} proof={proof} stop={stop} box={box} />
          ))}
        </View>
      )}
    </>
  );
}

export function BuildingSection({
  proof,
}: {
  proof: StopProof;
}): ReactElement | null {
  const {t} = useTranslation();
  const {offeredStops, isListOpen, openList, addStops} = proof.building;

  if (offeredStops.length === 0) {
    return null;
  }
  if (!isListOpen) {
    return (
      <Button
        variant="outline"
        icon="office-building-plus-outline"
        label={t('building.add', {count: offeredStops.length})}
        onPress={openList}
      />
    );
  }
  return (
    <Section
      title={t('building.title')}
      detail={t('building.selectAll')}
      onDetailPress={() => addStops(offeredStops)}>
      <RowCard>
        {offeredStops.map(stop => (
          <BuildingStopRow key={stop.id} proof={proof} stop={stop} />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({boxes: {paddingLeft: SPACING.xl}});
