import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { createLocalDate, getLocalDate } from '../../lib/dates';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Dates are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldFrameProps {
  date: string | null;
  minDate?: string;
  maxDate: string;
  onChange: (date: string) => void;
}

/**
 * Opens the system's date dialog on Android, and its calendar below the field on iOS.
 * The calendar has no modal, because the field can be in one and iOS cannot dismiss two at once.
 */
export function DateField({ date, minDate, maxDate, onChange, ...frameProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const styles = useStyles();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const shownDate = date ?? maxDate;
  const dateText = date ? formatDate(date, 'full') : t('common.chooseDate');
  const minimumDate = minDate === undefined ? undefined : createLocalDate(minDate);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: createLocalDate(shownDate),
        minimumDate,
        maximumDate: createLocalDate(maxDate),
        onValueChange: (_event, pickedDate) => onChange(getLocalDate(pickedDate)),
      });
    } else {
      setIsCalendarOpen(!isCalendarOpen);
    }
  }

  /** The calendar reports no change for the date that it opens on. */
  function confirmDate(): void {
    setIsCalendarOpen(false);
    onChange(shownDate);
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${dateText}`}
        onPress={openPicker}
        style={[styles.input, frameProps.errorMessage !== undefined && styles.invalid]}
      >
        <AppText color={date ? 'onSurface' : 'caption'}>{dateText}</AppText>
        <Icon name="calendar-outline" />
      </Touchable>
      {isCalendarOpen && (
        <>
          <DateTimePicker
            display="inline"
            locale={language}
            themeVariant={scheme}
            accentColor={colors.primary}
            value={createLocalDate(shownDate)}
            minimumDate={minimumDate}
            maximumDate={createLocalDate(maxDate)}
            onValueChange={(_event, pickedDate) => onChange(getLocalDate(pickedDate))}
            style={styles.calendar}
          />
          <Button label={t('common.done')} variant="tonal" size="small" onPress={confirmDate} />
        </>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  calendar: { alignSelf: 'center' },
}));
