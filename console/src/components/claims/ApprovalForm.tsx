import { Alert, Button, Select, TextInput } from '@mantine/core';
import { formatAmountInput, parseAmount } from '@ondam/app/src/lib/amountInput';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim, ClaimDecision } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectedBenefit } from '../../hooks/useSelectedBenefit';
import { useShortcut } from '../../hooks/useShortcut';
import { SHORTCUTS } from '../../lib/shortcuts';
import { useDecisionDraft } from '../../state/decisionDraftStore';
import { DecisionForm } from '../review/DecisionForm';
import { ShortcutHint } from '../shared/ShortcutHint';
import { ApprovalDialog } from './ApprovalDialog';
import classes from './ApprovalForm.module.css';

interface ApprovalFormProps {
  claim: Claim;
  isPending: boolean;
  onSubmit: (decision: ClaimDecision) => void;
}

export function ApprovalForm({ claim, isPending, onSubmit }: ApprovalFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatKrw, selectTranslation } = useFormatters();
  const [draft, updateDraft] = useDecisionDraft(claim.id);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const amountRef = useRef<HTMLInputElement>(null);
  useShortcut('approve', () => amountRef.current?.select());

  const benefit = useSelectedBenefit(claim);
  const benefitField = (
    <Select
      label={t('claims.benefit')}
      classNames={{ root: classes.inlineField }}
      allowDeselect={false}
      data={claim.benefits.map(({ name, nameEn }) => ({ value: name, label: selectTranslation(name, nameEn) }))}
      placeholder={t('claims.chooseBenefit')}
      value={benefit?.name ?? null}
      onChange={(benefitName) => updateDraft({ benefitName })}
    />
  );
  if (!benefit) {
    return claim.benefits.length > 0 ? benefitField : <Alert color="warning">{t('claims.warnings.noBenefits')}</Alert>;
  }

  const { amountKrw, problem } = parseAmount(draft.amountText, benefit.remainingKrw);
  const remainingAmount = formatKrw(benefit.remainingKrw);

  function requestConfirmation(): void {
    setHasSubmitted(true);
    if (problem) {
      amountRef.current?.focus();
    } else {
      setIsConfirming(true);
    }
  }

  function confirmApproval(decision: ClaimDecision): void {
    setIsConfirming(false);
    onSubmit(decision);
  }

  return (
    <>
      <DecisionForm isPending={isPending} onSubmit={requestConfirmation}>
        {benefitField}
        <TextInput
          ref={amountRef}
          label={t('claims.amount.label')}
          placeholder={t('claims.amount.placeholder', { remainingAmount })}
          inputMode="numeric"
          autoComplete="off"
          aria-keyshortcuts={SHORTCUTS.approve.label}
          rightSection={<ShortcutHint shortcut="approve" />}
          size="md"
          value={draft.amountText}
          error={hasSubmitted && problem && t(`claims.amount.problems.${problem}`, { remainingAmount })}
          onChange={(event) => updateDraft({ amountText: event.currentTarget.value })}
          onBlur={() => updateDraft({ amountText: draft.amountText && formatAmountInput(draft.amountText) })}
        />
        <Button type="submit" loading={isPending}>
          {t('review.approve')}
        </Button>
      </DecisionForm>
      {isConfirming && amountKrw && (
        <ApprovalDialog
          claim={claim}
          benefitLabel={selectTranslation(benefit.name, benefit.nameEn)}
          amountKrw={amountKrw}
          onConfirm={() => confirmApproval({ type: 'approved', benefitName: benefit.name, amountKrw })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
