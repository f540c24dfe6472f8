import type {ReviewItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {ActionSheet} from '@/shared/ui/ActionSheet';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {useReviewActions} from '../model/useReviewActions';
import {ReviewSheets} from './ReviewSheets';

/** The item's usual action, below its alternatives. */
export function ReviewActions({item}: {item: ReviewItem}): ReactElement {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const {actions, canResolve, isBusy, sheets} = useReviewActions(item);
  const [primaryAction, ...otherActions] = actions;
  const secondaryAction =
    otherActions.length > 1
      ? {label: t('review.otherActions'), onPress: menu.open}
      : otherActions[0];

  return (
    <>
      {!canResolve && (
        <AppText size="small" color="muted" align="center">
          {t('review.readOnly')}
        </AppText>
      )}
      {secondaryAction && <Button variant="outline" {...secondaryAction} />}
      {primaryAction && <Button {...primaryAction} isBusy={isBusy} />}
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('review.otherActions')}
        actions={otherActions}
      />
      <ReviewSheets item={item} sheets={sheets} />
    </>
  );
}
