import {STOP_POSITIONS, type StopPosition} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '@/shared/ui/ChipGroup';

interface StopPositionChipsProps {
  value: StopPosition;
  onChange: (position: StopPosition) => void;
}

export function StopPositionChips(props: StopPositionChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipGroup
      {...props}
      options={STOP_POSITIONS.map(value => ({
        value,
        label: t(`stopPosition.${value}`),
      }))}
    />
  );
}
