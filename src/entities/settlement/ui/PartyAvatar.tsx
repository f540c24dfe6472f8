import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

const AVATAR_SIZE = 40;

export function PartyAvatar({name}: {name: string}): ReactElement {
  const initials = name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
  return (
    <View aria-hidden style={useStyles().avatar}>
      <AppText
        size="small"
        weight="bold"
        color="brand"
        maxFontSizeMultiplier={1}>
        {initials}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.soft.brand,
  },
}));
