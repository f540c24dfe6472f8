import type {ReactElement} from 'react';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Column} from './layout';

const AVATAR_SIZE = 40;

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

export function Avatar({name}: {name: string}): ReactElement {
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={useStyles().avatar}>
      <AppText weight="bold" color="brand" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook(palette => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.soft.brand,
  },
}));
