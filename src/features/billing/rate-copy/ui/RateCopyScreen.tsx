import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RateDateField} from '@/entities/settlement/ui/RateDateField';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {CardList} from '@/shared/ui/VirtualList';
import {useRateCopy} from '../model/useRateCopy';

export function RateCopyScreen({
  route: {params},
}: ScreenProps<'RateCopy'>): ReactElement {
  const {t} = useTranslation();
  const {partyType, partyName} = params.party;
  const copy = useRateCopy(params.party);

  return (
    <Screen
      title={t('rateCopy.title')}
      subtitle={partyName}
      footer={
        <Button
          icon="content-copy"
          label={t(`rateCopy.confirm.${partyType}`, {
            count: copy.targetIds.length,
          })}
          disabled={copy.targetIds.length === 0}
          isBusy={copy.isCopying}
          onPress={copy.copyRates}
        />
      }>
      <QueryView query={copy.query}>
        {() => (
          <CardList
            items={copy.candidates}
            getKey={party => party.partyId}
            onRefresh={copy.query.refetch}
            header={
              copy.candidates.length > 0 && (
                <>
                  <RateDateField
                    label={t('rateForm.firstDay')}
                    hint={t('rateCopy.dateHint')}
                    noDateLabel={t('rates.allUnsettledWork')}
                    value={copy.effectiveFrom}
                    onChange={copy.setEffectiveFrom}
                  />
                  <RowCard>
                    <ListRow
                      title={t('rateCopy.selectAll')}
                      selection={{
                        role: 'checkbox',
                        isChecked: copy.areAllSelected,
                      }}
                      onPress={copy.toggleAllTargets}
                    />
                  </RowCard>
                </>
              )
            }
            renderItem={party => (
              <ListRow
                title={party.partyName}
                trailing={party.currency ? undefined : t('rates.none')}
                selection={{
                  role: 'checkbox',
                  isChecked: copy.targetIds.includes(party.partyId),
                }}
                onPress={() => copy.toggleTarget(party.partyId)}
              />
            )}
            emptyState={
              <EmptyState
                icon="content-copy"
                title={t('rateCopy.emptyTitle')}
                message={t(`rateCopy.emptyMessage.${partyType}`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
