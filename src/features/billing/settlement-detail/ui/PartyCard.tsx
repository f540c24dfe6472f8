import type {SettlementView} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {PeriodChoice} from '@/entities/settlement/model/periodPresets';
import {PeriodField} from '@/entities/settlement/ui/PeriodField';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {usePalette} from '@/shared/theme/themeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge, type Appearance} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

const STATE_APPEARANCE: Record<SettlementView['state'], Appearance> = {
  draft: {tone: 'neutral', icon: 'file-edit-outline'},
  closed: {tone: 'success', icon: 'lock-outline'},
};

interface PartyCardProps {
  settlement: SettlementView;
  isLoadingPeriod: boolean;
  onPeriodChange: (period: PeriodChoice) => void;
}

export function PartyCard({
  settlement,
  isLoadingPeriod,
  onPeriodChange,
}: PartyCardProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {formatPeriod} = useFormatters();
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
        {isLoadingPeriod && <ActivityIndicator color={palette.brand} />}
        <Badge
          {...STATE_APPEARANCE[state]}
          label={t(`settlement.state.${state}`)}
        />
      </Row>
      {state === 'draft' ? (
        <PeriodField
          value={settlement}
          startDate={periodFrom}
          onChange={onPeriodChange}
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
