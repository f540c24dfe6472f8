import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Column} from '@/shared/ui/layout';
import {PagedList} from '@/shared/ui/PagedList';
import {Section} from '@/shared/ui/Section';
import {useCashEntries} from '../model/useCashEntries';
import {CashEntryRow} from './CashEntryRow';

interface CashEntryListProps {
  driverId?: string;
  /** Shown above the entries. */
  children?: ReactNode;
}

export function CashEntryList({
  driverId,
  children,
}: CashEntryListProps): ReactElement {
  const {t} = useTranslation();
  const query = useCashEntries(driverId);
  return (
    <PagedList
      query={query}
      header={
        <Column gap="lg">
          {children}
          <Section title={t('cash.entries')} />
        </Column>
      }
      renderItem={entry => (
        <CashEntryRow entry={entry} showsHolder={!driverId} />
      )}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={t('cash.emptyTitle')}
          message={t('cash.emptyMessage')}
        />
      }
    />
  );
}
