import type {ReactElement} from 'react';
import type {Tone} from '@/shared/theme/palettes';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Column} from '@/shared/ui/layout';

interface VanLabelProps {
  name: string;
  time: string;
  tone: Tone;
}

/** A map does not enlarge with the text, so neither does its label. The border separates labels that overlap. */
export function VanLabel({name, time, tone}: VanLabelProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  return (
    <Column align="center" style={[styles.label, {backgroundColor}]}>
      <AppText
        size="small"
        weight="bold"
        color="onSolid"
        allowFontScaling={false}>
        {name}
      </AppText>
      <AppText size="caption" color="onSolid" allowFontScaling={false}>
        {time}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook(palette => ({
  label: {
    paddingHorizontal: SPACING.sm,
    borderWidth: 1.5,
    borderColor: palette.card,
    borderRadius: RADIUS.control,
  },
}));
