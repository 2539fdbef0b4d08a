import { type ReactNode, useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScheduleItemApi } from '../../api/schedule';
import type { Occurrence } from '../../api/types';
import { useAmountValidator } from '../../hooks/useAmountValidator';
import { readAmountText, regroupAmountText } from '../../lib/amountInput';
import { getDayOfMonth } from '../../lib/dates';
import {
  findClampingRule,
  isScheduleDate,
  MAX_SCHEDULE_DATE,
  MAX_SCHEDULE_TITLE_LENGTH,
  MIN_SCHEDULE_DATE,
  REPEATS,
} from '../../lib/schedule';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { AmountTextField } from '../shared/AmountTextField';
import { Banner } from '../shared/Banner';
import { ChoiceField } from '../shared/ChoiceField';
import { DateField } from '../shared/DateField';
import { FormSheet } from '../shared/FormSheet';
import { TextField } from '../shared/TextField';
import { useToast } from '../shared/Toast';

interface ScheduleItemValues extends Pick<Occurrence, 'title' | 'date' | 'repeat'> {
  amountText: string;
}

interface ScheduleItemSheetProps {
  /** The item to edit; without it, the sheet adds one on `defaultDate`. */
  item?: Occurrence;
  defaultDate: string;
  onSaved: (values: Pick<Occurrence, 'date' | 'repeat'>) => void;
  onClose: () => void;
}

export function ScheduleItemSheet({ item, defaultDate, onSaved, onClose }: ScheduleItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { createItem, updateItem, deleteItem } = useScheduleItemApi();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const validateAmount = useAmountValidator({ isOptional: true });
  const [newItemId] = useState(services.crypto.generateUuid);
  const { control, handleSubmit, formState } = useForm<ScheduleItemValues>({
    defaultValues: {
      title: item?.title ?? '',
      date: item?.originalDate ?? defaultDate,
      amountText: regroupAmountText(item?.amountKrw ?? ''),
      repeat: item?.repeat ?? 'none',
    },
  });
  const date = useController({
    control,
    name: 'date',
    rules: { validate: (value) => isScheduleDate(value) || t('schedule.form.dateOutOfRange') },
  });
  const repeat = useController({ control, name: 'repeat' });
  const isRepeatingItem = item !== undefined && item.repeat !== 'none';
  const clampingRule = findClampingRule(date.field.value, repeat.field.value);

  async function saveItem({ amountText, ...values }: ScheduleItemValues): Promise<void> {
    const fields = { ...values, amountKrw: readAmountText(amountText) };
    await (item ? updateItem(item.id, fields) : createItem(newItemId, fields));
    showToast(t('schedule.form.saved'));
    onSaved(values);
    onClose();
  }

  return (
    <FormSheet
      title={item ? t('schedule.form.editTitle') : t('schedule.add')}
      submitLabel={t('schedule.form.save')}
      hasUnsavedInput={formState.isDirty}
      isDisabled={isOffline}
      deletion={
        item && {
          label: t('schedule.form.delete'),
          title: t('schedule.form.deleteTitle'),
          message: t(`schedule.form.${isRepeatingItem ? 'deleteRepeatsMessage' : 'deleteMessage'}`, {
            title: item.title,
          }),
          onConfirm: () => deleteItem(item.id).then(() => showToast(t('schedule.form.deleted'))),
        }
      }
      onSubmit={handleSubmit(saveItem)}
      onClose={onClose}
    >
      <OfflineNotice />
      {isRepeatingItem && <Banner icon="repeat" tone="primary" message={t('schedule.form.changesEveryRepeat')} />}
      <Controller
        control={control}
        name="title"
        rules={{ validate: (text) => text.trim() !== '' || t('schedule.form.titleMissing') }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('schedule.form.title')}
            placeholder={t('common.example', { text: t('schedule.form.titleExample') })}
            maxLength={MAX_SCHEDULE_TITLE_LENGTH}
            returnKeyType="done"
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <DateField
        label={repeat.field.value === 'none' ? t('schedule.form.date') : t('schedule.form.firstDate')}
        date={date.field.value}
        minDate={MIN_SCHEDULE_DATE}
        maxDate={MAX_SCHEDULE_DATE}
        errorMessage={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <ChoiceField
        label={t('schedule.form.repeat')}
        options={REPEATS.map((value) => ({ value, label: t(`schedule.ownKinds.${value}`) }))}
        selectedValue={repeat.field.value}
        onSelect={repeat.field.onChange}
      />
      {clampingRule && (
        <Banner message={t(`schedule.form.${clampingRule}`, { day: getDayOfMonth(date.field.value) })} />
      )}
      <Controller
        control={control}
        name="amountText"
        rules={{ validate: validateAmount }}
        render={({ field, fieldState }) => (
          <AmountTextField
            ref={field.ref}
            label={t('schedule.form.amount')}
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
