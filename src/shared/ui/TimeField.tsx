import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Row} from './layout';
import {PickerField, type PickerFieldProps} from './PickerField';
import {Section} from './Section';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

const HOURS = Array.from({length: 24}, (_, hour) =>
  String(hour).padStart(2, '0'),
);
const MINUTES = ['00', '15', '30', '45'];

interface ChoiceGridProps {
  title: string;
  choices: string[];
  value: string | undefined;
  getLabel: (choice: string) => string;
  onChange: (choice: string) => void;
}

function ChoiceGrid({
  title,
  choices,
  value,
  getLabel,
  onChange,
}: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Row wrap gap="xs">
        {choices.map(choice => (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={choice === value}
            onPress={() => onChange(choice)}
            style={[styles.cell, choice === value && styles.selectedCell]}>
            <AppText
              size="small"
              weight="medium"
              align="center"
              color={choice === value ? 'onSolid' : 'text'}>
              {getLabel(choice)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

interface TimeFieldProps extends PickerFieldProps {
  /** `HH:MM`, or null for no time. */
  value: string | null;
  onChange: (time: string | null) => void;
}

export function TimeField({
  value,
  onChange,
  ...pickerProps
}: TimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatTimeOfDay} = useFormatters();
  const sheet = useDisclosure();
  const [hour, minute] = value?.split(':') ?? [];

  function clearTime(): void {
    onChange(null);
    sheet.close();
  }

  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={value ? formatTimeOfDay(value) : undefined}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={pickerProps.label}>
        <ChoiceGrid
          title={t('timeField.hour')}
          choices={HOURS}
          value={hour}
          getLabel={choice => formatTimeOfDay(`${choice}:${minute ?? '00'}`)}
          onChange={choice => onChange(`${choice}:${minute ?? '00'}`)}
        />
        <ChoiceGrid
          title={t('timeField.minute')}
          choices={MINUTES}
          value={minute}
          getLabel={choice => `:${choice}`}
          onChange={choice => onChange(`${hour ?? '12'}:${choice}`)}
        />
        <Row>
          <Button
            fill
            variant="outline"
            label={t('common.clear')}
            onPress={clearTime}
          />
          <Button
            fill
            variant="soft"
            label={t('timeField.done')}
            onPress={sheet.close}
          />
        </Row>
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  // Four cells per row, or fewer with enlarged text.
  cell: {
    minWidth: '22%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
  selectedCell: {backgroundColor: palette.brand},
}));
