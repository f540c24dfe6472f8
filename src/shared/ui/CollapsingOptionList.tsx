import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionList, type OptionListProps} from './OptionSheet';

/** Collapses to the chosen option, so that the confirmation below it needs no scrolling. Pressing that option clears the choice. */
export function CollapsingOptionList({
  options,
  value,
  onChange,
  emptyMessage,
}: OptionListProps<string | null>): ReactElement {
  const {t} = useTranslation();
  const chosenOption = options.find(option => option.value === value);
  return (
    <OptionList
      options={
        chosenOption
          ? [{...chosenOption, trailing: t('transfer.changeTarget')}]
          : options
      }
      emptyMessage={emptyMessage}
      value={value}
      onChange={nextValue => onChange(chosenOption ? null : nextValue)}
    />
  );
}
