import type {ScanChoice} from '@tramo/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasErrorCode} from '@/shared/api/ApiError';
import {translateError} from '@/shared/i18n/translateError';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import type {ScanQueue} from '../model/useScanQueue';
import {ScanChoiceCard} from './ScanChoiceCard';

interface ScanErrorCardProps {
  queue: Pick<
    ScanQueue<unknown>,
    'selectedScan' | 'selectScan' | 'chooseShipment'
  >;
}

function getErrorTitle(t: TFunction, error: unknown): string {
  if (hasErrorCode(error, 'unknown_code')) {
    return t('scan.unknownCode');
  }
  return t(
    hasErrorCode(error, 'box_on_other_route')
      ? 'scan.otherRoute'
      : 'scan.rejected',
  );
}

/** Renders nothing unless the server refused the selected scan. */
export function ScanErrorCard({
  queue,
}: ScanErrorCardProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const scan = queue.selectedScan;
  if (!scan || scan.result) {
    return null;
  }
  const {code, error} = scan;

  function dismissScan(): void {
    queue.selectScan(null);
  }

  if (hasErrorCode(error, 'ambiguous_code')) {
    return (
      <ScanChoiceCard
        code={code}
        choices={error.details.choices as ScanChoice[]}
        onChoose={shipmentId => queue.chooseShipment(scan, shipmentId)}
        onDismiss={dismissScan}
      />
    );
  }
  return (
    <View>
      <Row
        gap="md"
        align="flex-start"
        accessible
        role="alert"
        style={styles.card}>
        <Icon name="alert-octagon" size={32} color="onSolid" />
        <Column gap="xs" fill>
          <AppText
            size="heading"
            weight="bold"
            color="onSolid"
            style={styles.title}>
            {getErrorTitle(t, error)}
          </AppText>
          <AppText size="title" weight="bold" color="onSolid" numberOfLines={2}>
            {code}
          </AppText>
          <AppText color="onSolid">{translateError(t, error)}</AppText>
        </Column>
      </Row>
      <View style={styles.dismiss}>
        <IconButton
          icon="close"
          color="onSolid"
          label={t('scan.dismiss')}
          onPress={dismissScan}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.danger,
  },
  title: {marginRight: SPACING.xl},
  dismiss: {position: 'absolute', top: SPACING.sm, right: 0},
}));
