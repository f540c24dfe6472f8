import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLimitsFormatter} from '@/entities/party/model/useLimitsFormatter';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import type {DriverChoice} from '../model/useDriverChoices';

interface DriverChoiceRowProps {
  choice: DriverChoice;
  onToggle: () => void;
  onEdit: () => void;
}

export function DriverChoiceRow({
  choice: {driver, isChecked, appliedLimits, isShiftOver},
  onToggle,
  onEdit,
}: DriverChoiceRowProps): ReactElement {
  const {t} = useTranslation();
  const formatLimits = useLimitsFormatter();
  const zones = driver.zones.map(zone => zone.name).join(', ');
  const subtitle = isChecked
    ? joinDetails(
        isShiftOver && t('planRoutes.shiftOver'),
        formatLimits(appliedLimits),
        zones,
      )
    : joinDetails(
        t(isShiftOver ? 'planRoutes.shiftOver' : 'planRoutes.off'),
        zones &&
          t('planRoutes.sharedZones', {zones, count: driver.zones.length}),
      );

  return (
    <Row>
      <Column fill style={styles.choice}>
        <ListRow
          title={driver.name}
          subtitle={subtitle}
          selection={{role: 'checkbox', isChecked}}
          onPress={onToggle}
        />
      </Column>
      <IconButton
        icon="pencil-outline"
        label={t('planRoutes.editLimits', {name: driver.name})}
        onPress={onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({choice: {marginRight: -SPACING.xl}});
