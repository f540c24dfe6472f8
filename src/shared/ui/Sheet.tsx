import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Column} from './layout';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  message?: string;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** Replaces the library's handle, whose screen reader text is fixed in English. */
function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** The content renders in a portal, outside the screen's own contexts: pass it data and callbacks as props. */
export function Sheet({
  isOpen,
  onClose,
  title,
  message,
  children,
}: SheetProps & {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a modal that is not presented makes the library ignore the next present().
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresented.current) {
      modalRef.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // The newest listener gets the press, so subscribing only on opening makes Back close the top sheet.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.xl}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="md"
          role="dialog"
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          aria-label={title}
          testID="open-sheet"
          style={[styles.content, {paddingBottom: insets.bottom + SPACING.lg}]}>
          {title ? (
            <Column gap="xs">
              <AppText role="heading" size="heading" weight="bold">
                {title}
              </AppText>
              {message ? <AppText color="muted">{message}</AppText> : null}
            </Column>
          ) : null}
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook(palette => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  content: {paddingHorizontal: SPACING.lg},
}));
