import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesSearch} from '../lib/matchesSearch';
import {AppText} from './AppText';
import {RowCard} from './Card';
import {ListRow} from './ListRow';
import {SearchField} from './SearchField';
import {Sheet, type SheetProps} from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MAX_VISIBLE_OPTION_COUNT = 30;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  trailing?: string;
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  emptyMessage?: string;
}

/** Radio rows, with a search field when there are many. */
export function OptionList<Value extends string | null>({
  options,
  value,
  onChange,
  emptyMessage,
}: OptionListProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({label, description}) =>
    matchesSearch([label, description], searchText),
  );

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={t('common.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <AppText color="muted">
          {(options.length === 0 && emptyMessage) || t('common.noResults')}
        </AppText>
      ) : (
        <RowCard>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
            <ListRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              trailing={option.trailing}
              selection={{role: 'radio', isChecked: option.value === value}}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowCard>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText size="small" color="muted">
          {t('common.searchForMore', {
            count: matches.length - MAX_VISIBLE_OPTION_COUNT,
          })}
        </AppText>
      )}
    </>
  );
}

/** Closes when the user picks an option. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onChange,
  emptyMessage,
  ...sheetProps
}: SheetProps & OptionListProps<Value>): ReactElement {
  function selectOption(nextValue: Value): void {
    sheetProps.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        onChange={selectOption}
        emptyMessage={emptyMessage}
      />
    </Sheet>
  );
}
