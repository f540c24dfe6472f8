import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {isTextEnlarged} from '@/shared/theme/isTextEnlarged';
import {SPACING} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/layout';
import {useNotifications} from '../model/useNotifications';
import {NotificationBanner} from './NotificationBanner';

const MIN_BULK_ACKNOWLEDGMENT_COUNT = 3;

/** Beside enlarged text, a label would leave the message only half of the width. */
function AcknowledgeButton({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const label = t('notification.acknowledge');
  return isTextEnlarged() ? (
    <IconButton
      variant="outline"
      icon="check"
      label={label}
      onPress={onPress}
    />
  ) : (
    <View style={styles.action}>
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}

/** The notifications that the driver has not acknowledged. It stays in view above a screen's scrolling body. */
export function NotificationPanel(): ReactElement | null {
  const {t} = useTranslation();
  const {unacknowledged, acknowledgeNotifications} = useNotifications();
  if (unacknowledged.length === 0) {
    return null;
  }

  return (
    <Column gap="sm" style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}>
        {unacknowledged.map(notification => (
          <NotificationBanner
            key={notification.id}
            notification={notification}
            trailing={
              <AcknowledgeButton
                onPress={() => acknowledgeNotifications([notification])}
              />
            }
          />
        ))}
      </ScrollView>
      {unacknowledged.length >= MIN_BULK_ACKNOWLEDGMENT_COUNT && (
        <Button
          variant="soft"
          icon="check-all"
          label={t('notification.acknowledgeAll', {
            count: unacknowledged.length,
          })}
          onPress={() => acknowledgeNotifications(unacknowledged)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '42%',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  list: {gap: SPACING.sm},
  action: {marginHorizontal: -SPACING.md},
});
