import type {ReactElement} from 'react';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/layout';
import {listVisitTexts, type Visit} from '../model/visits';

export function VisitNotes({visit}: {visit: Visit}): ReactElement | null {
  const styles = useStyles();
  const notes = listVisitTexts(visit, stop => stop.shipment.notes);
  if (notes.length === 0) {
    return null;
  }
  return (
    <Row align="flex-start" style={styles.notes}>
      <Icon name="note-text-outline" size={20} />
      <AppText>{notes.join('\n')}</AppText>
    </Row>
  );
}

const useStyles = createStyleHook(palette => ({
  notes: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
}));
