import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MissingBoxRow} from '@/entities/scan/ui/MissingBoxRow';
import {MissingCountBadge} from '@/entities/scan/ui/MissingCountBadge';
import {useAppNavigation} from '@/shared/navigation/screens';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {CardSegment} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import type {SummaryRow} from '../model/summaryRows';
import type {SummaryGroup} from '../model/summarySections';
import type {ReceivingSummaryModel} from '../model/useReceivingSummary';

interface GroupProps {
  group: SummaryGroup;
  summary: ReceivingSummaryModel;
}

function GroupRow({
  group,
  isExpanded,
  summary,
}: GroupProps & {isExpanded: boolean}): ReactElement {
  const {t} = useTranslation();
  const isComplete = group.boxCount === 0;
  const chevron = isExpanded ? 'chevron-down' : 'chevron-right';
  return (
    <View style={!isExpanded && styles.groupEnd}>
      <CardSegment isFirst isLast={!isExpanded}>
        <ListRow
          leading={
            <Icon
              name={isComplete ? 'check' : chevron}
              color={isComplete ? 'success' : 'muted'}
            />
          }
          title={group.name}
          subtitle={group.description}
          trailing={
            group.isExtra ? (
              <Badge
                tone="brand"
                label={t('receivingSummary.extra', {count: group.boxCount})}
              />
            ) : (
              <MissingCountBadge count={group.boxCount} />
            )
          }
          onPress={isComplete ? undefined : () => summary.toggleGroup(group)}
        />
      </CardSegment>
    </View>
  );
}

function GroupFooter({group, summary}: GroupProps): ReactElement {
  const {t} = useTranslation();
  const unlistedBoxCount = group.boxCount - group.boxes.length;
  return (
    <View style={styles.groupEnd}>
      <CardSegment isFirst={false} isLast>
        {unlistedBoxCount > 0 && (
          <AppText color="muted" align="center" style={styles.caption}>
            {t('receivingSummary.more', {count: unlistedBoxCount})}
          </AppText>
        )}
        <Button
          variant="text"
          icon="share-variant-outline"
          label={t('receivingSummary.shareGroup')}
          onPress={() => summary.shareGroup(group)}
        />
      </CardSegment>
    </View>
  );
}

export function SummaryRowView({
  row,
  summary,
}: {
  row: SummaryRow;
  summary: ReceivingSummaryModel;
}): ReactElement {
  const navigation = useAppNavigation();
  switch (row.type) {
    case 'heading':
      return (
        <View style={styles.caption}>
          <Section title={row.title} />
        </View>
      );
    case 'group':
      return (
        <GroupRow
          group={row.group}
          isExpanded={row.isExpanded}
          summary={summary}
        />
      );
    case 'box':
      return (
        <CardSegment isFirst={false} isLast={false}>
          <MissingBoxRow
            box={row.box}
            leading={
              <Icon
                name={
                  row.box.type === 'pickup'
                    ? 'package-up'
                    : 'package-variant-closed'
                }
                color="muted"
              />
            }
            onPress={() =>
              navigation.navigate('ShipmentDetail', {
                shipmentId: row.box.shipmentId,
              })
            }
          />
        </CardSegment>
      );
    case 'groupFooter':
      return <GroupFooter group={row.group} summary={summary} />;
  }
}

const styles = StyleSheet.create({
  caption: {paddingVertical: SPACING.sm},
  groupEnd: {paddingBottom: SPACING.sm},
});
