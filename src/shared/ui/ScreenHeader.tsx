import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';

/** The header does not scroll, so its growth would take the content's room. */
const MAX_FONT_SCALE = 1.15;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** Content on the header's color, such as a search field. */
  headerBottom?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  headerRight,
  headerBottom,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isDrawerScreen = navigation.getState()?.type === 'drawer';

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <Row gap="xs" style={styles.bar}>
        {isDrawerScreen ? (
          <IconButton
            variant="header"
            icon="menu"
            label={t('common.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton
            variant="header"
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Column fill style={styles.titles}>
          <AppText
            role="heading"
            size="title"
            weight="bold"
            color="onHeader"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              size="small"
              color="onHeader"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {headerRight}
      </Row>
      {headerBottom ? <View style={styles.bottom}>{headerBottom}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  header: {backgroundColor: palette.header},
  bar: {minHeight: MIN_HEIGHT.header, paddingHorizontal: SPACING.xs},
  titles: {paddingVertical: SPACING.xs, paddingRight: SPACING.xs},
  bottom: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
}));
