import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {RowCard} from './Card';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {ListRow} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionListProps {
  /** A `false` entry is an action that does not apply. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & ActionListProps): ReactElement {
  function runAction({onPress}: SheetAction): void {
    sheetProps.onClose();
    onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowCard>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                leading={
                  <Icon
                    name={action.icon}
                    color={action.isDestructive ? 'danger' : 'brand'}
                  />
                }
                title={action.label}
                subtitle={action.description}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </RowCard>
    </Sheet>
  );
}

/** The header's overflow button with its sheet. It is absent when no action applies. */
export function HeaderMenu({
  title,
  actions,
  isBusy,
}: ActionListProps & {title: string; isBusy?: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        variant="header"
        icon="dots-vertical"
        label={t('common.moreActions')}
        isBusy={isBusy}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        actions={actions}
      />
    </>
  );
}
