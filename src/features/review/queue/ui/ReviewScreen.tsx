import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useReviewCount} from '../model/useReviewCount';
import {useReviewItems} from '../model/useReviewItems';
import {ReviewRow} from './ReviewRow';

export function ReviewScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useReviewItems();
  const count = useReviewCount();

  return (
    <Screen
      title={t('menu.Review')}
      subtitle={count > 0 ? t('review.itemCount', {count}) : undefined}>
      <PagedList
        query={query}
        renderItem={item => <ReviewRow item={item} />}
        emptyState={
          <EmptyState
            tone="success"
            icon="check-all"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
