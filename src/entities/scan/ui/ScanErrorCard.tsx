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
import type {Scan} from '../model/useScanQueue';

interface ScanErrorCardProps {
  scan: Scan<unknown>;
  onDismiss: () => void;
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

export function ScanErrorCard({
  scan: {code, error},
  onDismiss,
}: ScanErrorCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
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
          onPress={onDismiss}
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
