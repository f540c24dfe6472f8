import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {APP_VERSION} from '@/shared/lib/appVersion';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Row} from '@/shared/ui/layout';
import {Logo} from '@/shared/ui/Logo';
import {ScreenFrame} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';

export function RecoveryScreen({
  onRestart,
}: {
  onRestart: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame
      footer={
        <Button
          icon="restart"
          label={t('recovery.restart')}
          onPress={onRestart}
        />
      }>
      <Row
        gap="sm"
        style={[styles.header, {paddingTop: insets.top + SPACING.md}]}>
        <Logo size={32} />
        <AppText size="title" weight="bold" color="onHeader">
          Tramo
        </AppText>
      </Row>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('recovery.title')}
          message={t('recovery.message')}
        />
        <AppText size="small" color="muted" align="center">
          {t('recovery.support', {version: APP_VERSION})}
        </AppText>
      </ScrollBody>
    </ScreenFrame>
  );
}

const useStyles = createStyleHook(palette => ({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: palette.header,
  },
}));
