import type {ReceivingResult} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {useSorting} from '../model/useSorting';

const MAX_BOX_ICON_COUNT = 6;
/** A longer word does not fit a small phone at the `display` size. */
const LONG_WORD = /\S{10}/;

/** The part of a result in large type: where the box goes, and which of its shipment's boxes it is. */
export function SortingPanel({
  result,
}: {
  result: ReceivingResult;
}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {outcome, box, shipment} = result;
  const {tone, caption, title, notice} = useSorting(result);
  const isSorted = outcome !== 'set_aside' && shipment.state !== 'canceled';
  const hasBoxIcons =
    isSorted &&
    shipment.boxCount > 1 &&
    shipment.boxCount <= MAX_BOX_ICON_COUNT;
  const isBoxInQuestion = result.question === 'box_number';

  return (
    <Column
      align="center"
      style={[styles.panel, {backgroundColor: palette.soft[tone]}]}>
      {caption && (
        <AppText
          size="caption"
          weight="bold"
          color={tone}
          align="center"
          style={styles.uppercase}>
          {caption}
        </AppText>
      )}
      <AppText
        size={LONG_WORD.test(title) ? 'total' : 'display'}
        weight="bold"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.uppercase}>
        {title}
      </AppText>
      <Row wrap justify="center">
        <AppText size="heading" weight="bold" color={tone}>
          {t(
            isBoxInQuestion ? 'receiving.boxQuestion' : 'shipment.boxOfTotal',
            {
              number: box.number,
              total: shipment.boxCount,
            },
          )}
        </AppText>
        {hasBoxIcons && (
          <Row gap="xs">
            {shipment.boxes.map(({id, state}) => (
              <Icon
                key={id}
                name={
                  state === 'in_warehouse'
                    ? 'checkbox-marked'
                    : 'checkbox-blank-outline'
                }
                color={tone}
              />
            ))}
          </Row>
        )}
      </Row>
      {notice && (
        <AppText weight="medium" align="center" style={styles.notice}>
          {notice}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {padding: SPACING.md},
  uppercase: {textTransform: 'uppercase'},
  notice: {marginTop: SPACING.sm},
});
