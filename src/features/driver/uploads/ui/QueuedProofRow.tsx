import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {translateErrorCode} from '@/shared/i18n/translateError';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {QueueItem, Refusal} from '@/shared/offline/queuedProof';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {FieldError} from '@/shared/ui/Field';
import {Icon} from '@/shared/ui/Icon';
import {Column} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {useRefusalRecovery} from '../model/useRefusalRecovery';

function RefusalNotice({
  item,
  refusal,
}: {
  item: QueueItem;
  refusal: Refusal;
}): ReactElement {
  const {t} = useTranslation();
  const {recoveryAction, resendProof, isResending} = useRefusalRecovery(
    item,
    refusal,
  );
  const {code, details, unusableMedia} = refusal;

  return (
    <Column gap="sm" style={styles.notice}>
      <FieldError
        message={
          code === 'media_missing'
            ? t(`uploads.missing.${unusableMedia ?? 'photo'}`)
            : translateErrorCode(t, {code, details})
        }
      />
      <AppText size="small">{t(`uploads.advice.${recoveryAction}`)}</AppText>
      <Button
        variant="soft"
        icon={recoveryAction === 'review' ? 'eye-outline' : 'refresh'}
        label={t(
          recoveryAction === 'review'
            ? 'stopProof.sendForReview'
            : 'common.retry',
        )}
        isBusy={isResending}
        onPress={resendProof}
      />
    </Column>
  );
}

export function QueuedProofRow({item}: {item: QueueItem}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {stop, fields, refusal} = item;
  const outcome = joinDetails(
    item.type === 'undo' && t('proofUndo.action'),
    t(`shipmentState.${fields.kind}`),
    formatDateTime(fields.at),
  );

  return (
    <>
      <ListRow
        leading={<Badge tone="brand" label={String(stop.seq)} />}
        title={stop.addressText}
        subtitle={`${stop.trackingCode}\n${outcome}`}
        trailing={!refusal && <Icon name="cloud-clock-outline" />}
      />
      {refusal && <RefusalNotice item={item} refusal={refusal} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
