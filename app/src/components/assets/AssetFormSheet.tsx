import { type ReactNode, useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssetApi, useExchangeRates } from '../../api/assets';
import type { Asset, AssetCategory, AssetFields } from '../../api/types';
import { useAmountValidator } from '../../hooks/useAmountValidator';
import { readAmountText, regroupAmountText } from '../../lib/amountInput';
import { getFractionDigitCount } from '../../lib/currencies';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { AmountTextField } from '../shared/AmountTextField';
import { ChoiceField } from '../shared/ChoiceField';
import { FormSheet } from '../shared/FormSheet';
import { TextField } from '../shared/TextField';
import { useToast } from '../shared/Toast';
import { CurrencyButton } from './CurrencyButton';
import { CurrencyOptions } from './CurrencyOptions';

const MAX_NAME_LENGTH = 50;

/** Without insurance, whose coverage a member could mistake for its value. */
const CATEGORIES: AssetCategory[] = [
  'real_estate',
  'vehicle',
  'cash_foreign',
  'deposit',
  'investment',
  'pension',
  'loan',
  'card',
  'other',
];

type FormValues = Omit<AssetFields, 'id'>;

/** Adds a manual asset, or edits `asset`. */
export function AssetFormSheet({ asset, onClose }: { asset: Asset | null; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { crypto, haptics } = useRuntime().services;
  const { createAsset, updateAsset, deleteAsset } = useAssetApi();
  const hasDollarRate = useExchangeRates().data?.items.some(({ currency }) => currency === 'USD');
  const [newAssetId] = useState(() => crypto.generateUuid());
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues: getDefaultValues(asset),
  });
  const [category, currency] = useWatch({ control, name: ['category', 'currency'] });
  const fractionDigitCount = getFractionDigitCount(currency);
  const validateAmount = useAmountValidator({ fractionDigitCount });

  const { isDirty, isSubmitted } = formState;
  useEffect(() => {
    // The allowed decimals depend on the currency.
    if (isSubmitted && !isChoosingCurrency) {
      void trigger('amount');
    }
  }, [currency, isChoosingCurrency, isSubmitted, trigger]);

  function selectCategory(selectedCategory: AssetCategory): void {
    setValue('category', selectedCategory, { shouldDirty: true });
    // An amount that is already typed keeps its currency.
    if (selectedCategory === 'cash_foreign' && currency === 'KRW' && hasDollarRate && getValues('amount') === '') {
      setValue('currency', 'USD', { shouldDirty: true });
    }
  }

  function selectCurrency(selectedCurrency: string): void {
    setValue('currency', selectedCurrency, { shouldDirty: true });
    setIsChoosingCurrency(false);
  }

  async function saveAsset(values: FormValues): Promise<void> {
    const fields = { ...values, amount: readAmountText(values.amount) ?? '0' };
    await (asset ? updateAsset(asset.id, fields) : createAsset({ ...fields, id: newAssetId }));
    haptics.signalSuccess();
    onClose();
    showToast(t('assets.form.saved'));
  }

  if (isChoosingCurrency) {
    // Takes over the open sheet instead of stacking a second modal on it.
    return (
      <FormSheet
        title={t('assets.form.currency')}
        submitLabel={t('common.done')}
        hasUnsavedInput={false}
        onSubmit={() => Promise.resolve(setIsChoosingCurrency(false))}
        onClose={() => setIsChoosingCurrency(false)}
      >
        <CurrencyOptions selectedCurrency={currency} onSelect={selectCurrency} />
      </FormSheet>
    );
  }

  const deletion = asset && {
    label: t('assets.form.delete'),
    title: t('assets.form.deleteTitle'),
    message: t('assets.form.deleteMessage', { name: asset.name }),
    onConfirm: () => deleteAsset(asset.id).then(() => showToast(t('assets.form.deleted'))),
  };

  return (
    <FormSheet
      title={asset ? t('assets.form.editTitle') : t('assets.form.addTitle')}
      submitLabel={t('assets.form.save')}
      hasUnsavedInput={isDirty}
      isDisabled={isOffline}
      deletion={deletion ?? undefined}
      onSubmit={handleSubmit(saveAsset)}
      onClose={onClose}
    >
      <OfflineNotice />
      <ChoiceField
        label={t('assets.form.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`assets.categories.${value}`) }))}
        selectedValue={category}
        onSelect={selectCategory}
      />
      <Controller
        control={control}
        name="name"
        rules={{ validate: (name) => name.trim() !== '' || t('assets.form.nameRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('assets.form.name')}
            placeholder={t('common.example', { text: t(`assets.form.nameExamples.${category}`) })}
            maxLength={MAX_NAME_LENGTH}
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="amount"
        rules={{ validate: validateAmount }}
        render={({ field, fieldState }) => (
          <AmountTextField
            ref={field.ref}
            label={category === 'loan' || category === 'card' ? t('assets.form.amountOwed') : t('assets.form.amount')}
            currency={currency}
            fractionDigitCount={fractionDigitCount}
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <CurrencyButton currency={currency} onPress={() => setIsChoosingCurrency(true)} />
    </FormSheet>
  );
}

function getDefaultValues(asset: Asset | null): FormValues {
  if (!asset) {
    return { category: 'real_estate', name: '', amount: '', currency: 'KRW' };
  }
  const { category, name, amount, currency } = asset;
  return { category, name, amount: regroupAmountText(amount), currency };
}
