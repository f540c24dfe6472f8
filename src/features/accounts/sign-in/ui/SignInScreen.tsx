import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FormTextField} from '@/shared/ui/formFields';
import {FormPasswordField} from '@/shared/ui/FormPasswordField';
import {Column} from '@/shared/ui/layout';
import {Logo} from '@/shared/ui/Logo';
import {ScreenFrame} from '@/shared/ui/Screen';
import {useSignIn} from '../model/useSignIn';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {
    control,
    errorMessage,
    isSubmitting,
    queuedProofCount,
    focusPassword,
    submitForm,
    switchLanguage,
  } = useSignIn();

  return (
    <ScreenFrame
      footer={
        <Button
          label={t('signIn.title')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <Column gap="xs" align="center" justify="center" style={styles.brand}>
          <Logo size={96} />
          <AppText size="total" weight="bold" color="onHeader">
            Tramo
          </AppText>
          <AppText color="onHeader">{t('signIn.tagline')}</AppText>
        </Column>
        <Column gap="sm" style={styles.form}>
          {queuedProofCount > 0 && (
            <Banner
              tone="warning"
              icon="cloud-upload-outline"
              title={t('signIn.queuedProofs', {count: queuedProofCount})}
              message={t('signIn.queuedProofsMessage')}
            />
          )}
          <Card style={styles.card}>
            <Column gap="xs">
              <AppText role="heading" size="heading" weight="bold">
                {t('signIn.title')}
              </AppText>
              <AppText color="muted">{t('signIn.subtitle')}</AppText>
            </Column>
            {errorMessage ? (
              <Banner tone="danger" icon="alert-circle" title={errorMessage} />
            ) : null}
            <FormTextField
              control={control}
              name="email"
              label={t('signIn.email')}
              icon="email-outline"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={focusPassword}
            />
            <FormPasswordField
              control={control}
              name="password"
              label={t('signIn.password')}
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={submitForm}
            />
            <AppText size="small" color="muted">
              {t('signIn.forgotPassword')}
            </AppText>
          </Card>
          <Button
            variant="text"
            icon="translate"
            label={t('signIn.switchLanguage')}
            onPress={switchLanguage}
          />
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyleHook(palette => ({
  statusBar: {backgroundColor: palette.header},
  content: {flexGrow: 1},
  brand: {flexGrow: 3, padding: SPACING.lg, backgroundColor: palette.header},
  form: {flexGrow: 1, padding: SPACING.lg},
  card: {
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.section,
  },
}));
