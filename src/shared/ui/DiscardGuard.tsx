import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isSuccessHandlerRunning} from '../api/successHandler';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardGuardProps {
  isDirty: boolean;
  /** True while a save or a delete is in flight, whose success leaves the screen without a question. */
  isSaving: boolean;
  /** For a step within a screen. It runs instead of leaving the screen. */
  onBack?: () => void;
}

/** Asks before the user leaves a screen with unsaved changes. */
export function DiscardGuard({
  isDirty,
  isSaving,
  onBack,
}: DiscardGuardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const needsConfirmation = isDirty && !isSaving;
  usePreventRemove(needsConfirmation || onBack !== undefined, ({data}) => {
    if (needsConfirmation && !isSuccessHandlerRunning()) {
      setBlockedAction(data.action);
    } else if (onBack) {
      onBack();
    } else {
      navigation.dispatch(data.action);
    }
  });

  function leaveScreen(): void {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmButton={{
        variant: 'danger',
        label: t('common.discard'),
        onPress: onBack ?? leaveScreen,
      }}
    />
  );
}
