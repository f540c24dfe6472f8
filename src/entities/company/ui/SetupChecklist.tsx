import {SETUP_STEPS, type SetupStep} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AddressPointsNotice} from '@/entities/location/ui/AddressPointsNotice';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {useSetupSteps} from '../model/useSetupSteps';
import {RegionSheet} from './RegionSheet';

/** Guides an admin through a new company. Renders nothing until the server reports that set-up is incomplete. */
export function SetupChecklist(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const steps = useSetupSteps();
  const regionSheet = useDisclosure();
  if (!steps) {
    return null;
  }

  const actionsByStep: Record<SetupStep, () => void> = {
    depot: () => navigation.navigate('CompanyForm'),
    region: regionSheet.open,
    client: () => navigation.navigate('ClientForm', {}),
    driver: () => navigation.navigate('UserForm', {}),
    zone: () => navigation.navigate('ZoneForm', {}),
    import: () => navigation.popTo('Main', {screen: 'Import'}),
  };
  const doneCount = SETUP_STEPS.filter(step => steps[step]).length;

  return (
    <>
      <RowCard>
        <Column gap="sm" style={styles.header}>
          <Row justify="space-between">
            <AppText role="heading" size="subtitle" weight="bold">
              {t('setup.title')}
            </AppText>
            <AppText size="small" color="muted">
              {doneCount} {t('common.ofTotal', {total: SETUP_STEPS.length})}
            </AppText>
          </Row>
          <ProgressBar
            label={t('setup.title')}
            tone="success"
            value={doneCount}
            max={SETUP_STEPS.length}
          />
        </Column>
        {SETUP_STEPS.map(step => {
          const isDone = steps[step];
          return (
            <ListRow
              key={step}
              leading={
                isDone ? (
                  <Icon name="check-circle" color="success" />
                ) : (
                  <Icon name="circle-outline" />
                )
              }
              title={t(`setup.steps.${step}`)}
              subtitle={isDone ? undefined : t(`setup.hints.${step}`)}
              trailing={
                isDone ? t('setup.done') : <Icon name="chevron-right" />
              }
              onPress={actionsByStep[step]}
            />
          );
        })}
      </RowCard>
      <AddressPointsNotice />
      <RegionSheet isOpen={regionSheet.isOpen} onClose={regionSheet.close} />
    </>
  );
}

const styles = StyleSheet.create({header: {padding: SPACING.lg}});
