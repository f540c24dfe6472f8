import type {BoxToUnload} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BoxListSection} from '@/entities/scan/ui/BoxListSection';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';

export function UnloadSection({
  boxes,
}: {
  boxes: BoxToUnload[];
}): ReactElement | null {
  const {t} = useTranslation();
  return boxes.length === 0 ? null : (
    <>
      <BoxListSection
        title={t('loadAudit.boxesToUnload')}
        boxes={boxes}
        renderLeading={({formerSeq}) =>
          formerSeq === null ? undefined : (
            <Badge tone="warning" label={String(formerSeq)} />
          )
        }
      />
      <AppText size="small" color="muted" align="center">
        {t('loadAudit.unloadHint')}
      </AppText>
    </>
  );
}
