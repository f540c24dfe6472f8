import type {ReactElement} from 'react';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<Icon name={icon} color="brand" />}
      trailing={<Icon name="chevron-right" />}
    />
  );
}
