import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/shared/api/ApiError';
import {translateError} from '@/shared/i18n/translateError';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import type {Scan} from '../model/useScanQueue';

export function ScanErrorCard({
  scan: {code, error},
}: {
  scan: Scan<unknown>;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row
      gap="md"
      align="flex-start"
      accessible
      role="alert"
      style={styles.card}>
      <Icon name="alert-octagon" size={32} color="onSolid" />
      <Column gap="xs" fill>
        <AppText size="heading" weight="bold" color="onSolid">
          {t(
            hasErrorCode(error, 'unknown_code')
              ? 'scan.unknownCode'
              : 'scan.rejected',
          )}
        </AppText>
        <AppText size="title" weight="bold" color="onSolid" numberOfLines={2}>
          {code}
        </AppText>
        <AppText size="small" color="onSolid">
          {translateError(t, error)}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.danger,
  },
}));
