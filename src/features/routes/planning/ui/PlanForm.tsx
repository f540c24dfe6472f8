import {
  MAX_PLAN_DRIVER_COUNT,
  MAX_PLAN_STOP_COUNT,
  PLANNING_OBJECTIVES,
} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '@/entities/company/ui/DateField';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Column, Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';
import {CardList} from '@/shared/ui/VirtualList';
import type {RoutePlanning} from '../model/useRoutePlanning';
import {DriverChoiceRow} from './DriverChoiceRow';
import {DriverLimitsSheet} from './DriverLimitsSheet';
import {PlanDefaults} from './PlanDefaults';
import {ZoneChoiceField} from './ZoneChoiceField';

function ScopeFields({
  planning: {date, setDate, zones, isTooLarge},
}: {
  planning: RoutePlanning;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Row>
        <Column fill>
          <DateField
            hideLabel
            label={t('route.date')}
            value={date}
            onChange={setDate}
          />
        </Column>
        <Column fill>
          <ZoneChoiceField zones={zones} />
        </Column>
      </Row>
      {zones.stopCount === 0 && (
        <Banner
          tone="neutral"
          icon="map-marker-path"
          title={t('routesBoard.emptyTitle')}
          message={t('planRoutes.emptyMessage')}
        />
      )}
      {isTooLarge && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('planRoutes.tooLarge')}
          message={t('errors.route_plan_too_large', {
            stopLimit: MAX_PLAN_STOP_COUNT,
            driverLimit: MAX_PLAN_DRIVER_COUNT,
          })}
        />
      )}
    </>
  );
}

function ObjectiveSection({
  planning: {objective, setObjective},
}: {
  planning: RoutePlanning;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('planRoutes.aim')}>
      <ChipGroup
        options={PLANNING_OBJECTIVES.map(value => ({
          value,
          label: t(`planRoutes.objectives.${value}`),
        }))}
        value={objective}
        onChange={setObjective}
      />
      <AppText size="small" color="muted">
        {t(`planRoutes.objectiveHints.${objective}`)}
      </AppText>
    </Section>
  );
}

interface PlanFormProps {
  planning: RoutePlanning;
  earliestStart: string;
}

export function PlanForm({
  planning,
  earliestStart,
}: PlanFormProps): ReactElement {
  const {t} = useTranslation();
  const limitsSheet = useDisclosure();
  const [editedDriverId, setEditedDriverId] = useState<string>();
  const {query, choices, checkedChoices, toggleDriver, setLimits} =
    planning.drivers;
  const editedChoice = choices.find(({driver}) => driver.id === editedDriverId);

  function editLimits(driverId: string): void {
    setEditedDriverId(driverId);
    limitsSheet.open();
  }

  return (
    <>
      <CardList
        items={choices}
        getKey={choice => choice.driver.id}
        onRefresh={() =>
          Promise.all([query.refetch(), planning.zones.query.refetch()])
        }
        header={
          <>
            <ScopeFields planning={planning} />
            <Section
              title={t('planRoutes.whoWorks')}
              detail={`${checkedChoices.length} ${t('common.ofTotal', {total: choices.length})}`}
            />
          </>
        }
        renderItem={choice => (
          <DriverChoiceRow
            choice={choice}
            onToggle={() => toggleDriver(choice)}
            onEdit={() => editLimits(choice.driver.id)}
          />
        )}
        footer={
          <>
            <ObjectiveSection planning={planning} />
            <PlanDefaults
              choices={checkedChoices}
              earliestStart={earliestStart}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="account-off-outline"
            title={t('planRoutes.noDriversTitle')}
            message={t('planRoutes.noDriversMessage')}
          />
        }
      />
      {editedChoice && (
        <DriverLimitsSheet
          key={editedDriverId}
          isOpen={limitsSheet.isOpen}
          onClose={limitsSheet.close}
          choice={editedChoice}
          onApply={limits => setLimits(editedChoice.driver.id, limits)}
        />
      )}
    </>
  );
}
