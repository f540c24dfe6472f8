import type {MissingBox} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {MissingBoxRow} from './MissingBoxRow';

const INITIAL_BOX_COUNT = 4;

interface BoxListSectionProps<Box> {
  title: string;
  boxes: Box[];
  renderLeading?: (box: Box) => ReactNode;
}

/** Lists the boxes on one vehicle, and shows nothing when there are none. */
export function BoxListSection<Box extends MissingBox>({
  title,
  boxes,
  renderLeading,
}: BoxListSectionProps<Box>): ReactElement | null {
  const {t} = useTranslation();
  const fullList = useDisclosure();
  if (boxes.length === 0) {
    return null;
  }
  const visibleBoxes = fullList.isOpen
    ? boxes
    : boxes.slice(0, INITIAL_BOX_COUNT);

  return (
    <Section title={title} detail={t('counts.boxes', {count: boxes.length})}>
      <RowCard>
        {visibleBoxes.map(box => (
          <MissingBoxRow
            key={box.id}
            box={box}
            leading={renderLeading?.(box)}
          />
        ))}
        {visibleBoxes.length < boxes.length && (
          <Button
            variant="text"
            label={t('shipmentDetail.showAllBoxes')}
            onPress={fullList.open}
          />
        )}
      </RowCard>
    </Section>
  );
}
