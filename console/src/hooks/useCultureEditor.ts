import { type FormErrors, useForm, type UseFormReturnType } from '@mantine/form';
import { useState } from 'react';
import { useFetchLatestItem, useSaveItem } from '../api/culture';
import type { CultureItem } from '../api/types';
import { ApiError, isUploadRefusal } from '../lib/apiError';
import {
  createFormValues,
  type CultureFormValues,
  type FormProblem,
  type ImageChange,
  listFormProblems,
  mapToFields,
} from '../lib/cultureForm';
import { useLanguage } from './useLanguage';
import { useProblemMessage } from './useProblemMessage';

export type CultureForm = UseFormReturnType<CultureFormValues>;

export interface CultureEditor {
  form: CultureForm;
  /** The item as the server last returned it. Null until a new item is created. */
  storedItem: CultureItem | null;
  error: Error | null;
  isPending: boolean;
  saveItem: () => void;
  changeImage: (image: ImageChange) => void;
  /** Resolves a version conflict in favor of the form's values. */
  overwriteLatest: (id: string) => void;
  /** Resolves a version conflict in favor of the stored values. */
  loadLatest: (id: string) => void;
}

export function useCultureEditor(initialItem: CultureItem | null, onSaved: (item: CultureItem) => void): CultureEditor {
  const language = useLanguage();
  const getProblemMessage = useProblemMessage();
  const [storedItem, setStoredItem] = useState(initialItem);
  const saveMutation = useSaveItem(setStoredItem);
  const latestMutation = useFetchLatestItem();
  const form = useForm<CultureFormValues>({ initialValues: createFormValues(initialItem, language) });

  function showProblems(problems: FormProblem[]): void {
    const errors: FormErrors = Object.fromEntries(
      problems.map((problem) => [String(problem.field), getProblemMessage(problem)]),
    );
    form.setErrors(errors);
    form.getInputNode(String(problems[0]?.field))?.focus();
  }

  function saveValues(baseItem: CultureItem | null): void {
    const values = form.getValues();
    const problems = listFormProblems(values, baseItem);
    showProblems(problems);
    if (problems.length > 0) {
      return;
    }
    latestMutation.reset();
    saveMutation.mutate(
      { storedItem: baseItem, fields: mapToFields(values, baseItem), image: values.image },
      {
        onSuccess: onSaved,
        onError: (error) => showProblems((error instanceof ApiError && error.details.fieldProblems) || []),
      },
    );
  }

  function changeImage(image: ImageChange): void {
    form.setFieldValue('image', image);
    if (isUploadRefusal(saveMutation.error)) {
      saveMutation.reset();
    }
  }

  function replaceValues(item: CultureItem): void {
    setStoredItem(item);
    saveMutation.reset();
    form.setInitialValues(createFormValues(item, language));
    form.reset();
  }

  return {
    form,
    storedItem,
    error: latestMutation.error ?? saveMutation.error,
    isPending: saveMutation.isPending || latestMutation.isPending,
    saveItem: () => saveValues(storedItem),
    changeImage,
    overwriteLatest: (id) => latestMutation.mutate(id, { onSuccess: saveValues }),
    loadLatest: (id) => latestMutation.mutate(id, { onSuccess: replaceValues }),
  };
}
