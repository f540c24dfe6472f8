import type {ReactElement} from 'react';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/layout';
import {listVisitTexts, type Visit} from '../model/visits';

function NoteBlock({
  icon,
  texts,
}: {
  icon: IconName;
  texts: string[];
}): ReactElement | null {
  const styles = useStyles();
  if (texts.length === 0) {
    return null;
  }
  return (
    <Row align="flex-start" style={styles.notes}>
      <Icon name={icon} size={20} />
      <AppText>{texts.join('\n')}</AppText>
    </Row>
  );
}

/** The delivery instructions and the shipments' notes, in full. */
export function VisitNotes({visit}: {visit: Visit}): ReactElement {
  return (
    <>
      <NoteBlock
        icon="clipboard-text-outline"
        texts={listVisitTexts(visit, stop => stop.instructionLabel)}
      />
      <NoteBlock
        icon="note-text-outline"
        texts={listVisitTexts(visit, stop => stop.shipment.notes)}
      />
    </>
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
