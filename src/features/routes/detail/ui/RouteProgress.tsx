import {isRouteUndispatched, type Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Column, Row} from '@/shared/ui/layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export function RouteProgress({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const {
    loadedBoxCount,
    totalBoxCount,
    doneStopCount,
    failedStopCount,
    failedAttemptCount,
    stopCount,
  } = route;
  const incompleteCount = failedStopCount - failedAttemptCount;
  const progress = isRouteUndispatched(route)
    ? {
        label: t('routeDetail.loadProgress', {
          loadedBoxCount,
          count: totalBoxCount,
        }),
        value: loadedBoxCount,
        max: totalBoxCount,
      }
    : {
        label: joinDetails(
          t('routeDetail.doneCount', {count: doneStopCount}),
          failedAttemptCount > 0 &&
            t('routeDetail.failedCount', {count: failedAttemptCount}),
          incompleteCount > 0 &&
            t('routeDetail.incompleteCount', {count: incompleteCount}),
        ),
        tone: 'success' as const,
        value: doneStopCount,
        failedValue: failedAttemptCount,
        max: stopCount,
      };
  return (
    <Row wrap>
      <Column fill style={styles.progressBar}>
        <ProgressBar {...progress} />
      </Column>
      <AppText size="small" color="muted">
        {progress.label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({progressBar: {minWidth: 96}});
