import type {ReactElement} from 'react';
import {Chip} from './Chip';
import type {IconName} from './Icon';
import {Row} from './layout';

interface ChipGroupProps<Value> {
  options: {value: Value; label: string; icon?: IconName}[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row wrap>
      {options.map(option => (
        <Chip
          key={option.value}
          icon={option.icon}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
