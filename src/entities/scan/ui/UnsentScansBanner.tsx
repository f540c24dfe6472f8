import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import type {ScanQueue} from '../model/useScanQueue';

/** It asks inline, since a sheet would take the scanner's focus. Keep replaces Discard, so a double tap loses nothing. */
export function UnsentScansBanner<Result>({
  queue: {unsentScans, retryUnsentScans, discardUnsentScans},
}: {
  queue: ScanQueue<Result>;
}): ReactElement {
  const {t} = useTranslation();
  const question = useDisclosure();
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t(question.isOpen ? 'scan.discardQuestion' : 'scan.unsent', {
        count: unsentScans.length,
      })}
      message={unsentScans.map(scan => scan.code).join(', ')}>
      {question.isOpen ? (
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            label={t('scan.keep')}
            onPress={question.close}
          />
          <Button
            fill
            variant="danger"
            label={t('scan.discard')}
            onPress={discardUnsentScans}
          />
        </Row>
      ) : (
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            label={t('scan.discard')}
            onPress={question.open}
          />
          <Button fill label={t('common.retry')} onPress={retryUnsentScans} />
        </Row>
      )}
    </Banner>
  );
}
