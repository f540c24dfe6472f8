import type {Settlement} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {PeriodField} from '@/entities/settlement/ui/PeriodField';
import {usePalette} from '@/shared/theme/themeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge, type Appearance} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {usePeriodChange} from '../model/usePeriodChange';

const STATE_APPEARANCE: Record<Settlement['state'], Appearance> = {
  draft: {tone: 'neutral', icon: 'file-edit-outline'},
  closed: {tone: 'success', icon: 'lock-outline'},
};

export function PartyCard({
  settlement,
}: {
  settlement: Settlement;
}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {formatPeriod} = useSettlementFormatters();
  const {changePeriod, isChanging} = usePeriodChange(settlement.id);
  const {state, partyType, partyName, periodFrom, periodTo} = settlement;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={partyName} />
        <Column fill>
          <AppText size="subtitle" weight="bold">
            {partyName}
          </AppText>
          <AppText size="small" color="muted">
            {t(`party.${partyType}`)}
          </AppText>
        </Column>
        {isChanging && <ActivityIndicator color={palette.brand} />}
        <Badge
          {...STATE_APPEARANCE[state]}
          label={t(`settlement.state.${state}`)}
        />
      </Row>
      {state === 'draft' ? (
        <PeriodField
          value={settlement}
          startDate={periodFrom}
          onChange={changePeriod}
        />
      ) : (
        <Row>
          <Icon name="calendar-month-outline" size={22} />
          <AppText>{formatPeriod(periodFrom, periodTo)}</AppText>
        </Row>
      )}
    </Card>
  );
}
