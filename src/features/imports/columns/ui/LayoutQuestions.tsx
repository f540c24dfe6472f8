import {QUESTION_CHOICES, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listShipmentTypeOptions} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import type {Option} from '@/shared/ui/OptionSheet';
import type {ColumnCheck} from '../model/useColumnCheck';

interface QuestionCardProps<Value> {
  title: string;
  samples?: string[];
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function QuestionCard<Value extends string>({
  title,
  samples,
  ...chipProps
}: QuestionCardProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Card
      role="radiogroup"
      aria-label={title}
      style={!chipProps.value && styles.unanswered}>
      <AppText weight="medium">{title}</AppText>
      {samples && (
        <AppText size="small" color="muted">
          {joinDetails(...samples)}
        </AppText>
      )}
      <ChipGroup {...chipProps} />
    </Card>
  );
}

export function LayoutQuestions({
  batch,
  check: {pendingChanges, updateImport},
}: {
  batch: ImportBatch;
  check: ColumnCheck;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {batch.questions.map(({name, header, samples}) => (
        <QuestionCard
          key={name}
          title={t(`columnCheck.questions.${name}`, {
            header: header || t(`columnCheck.subjects.${name}`),
          })}
          samples={samples}
          options={QUESTION_CHOICES[name].map(value => ({
            value,
            label: t(`columnCheck.choices.${value}`),
          }))}
          value={pendingChanges?.[name] ?? batch[name] ?? null}
          onChange={value => updateImport({[name]: value})}
        />
      ))}
      {batch.ownTypeWords.map(({word, type}) => (
        <QuestionCard
          key={word}
          title={t('columnCheck.questions.typeWord', {word})}
          options={listShipmentTypeOptions(t)}
          value={pendingChanges?.typeWords?.[word] ?? type}
          onChange={value => updateImport({typeWords: {[word]: value}})}
        />
      ))}
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  unanswered: {borderColor: palette.warning},
}));
