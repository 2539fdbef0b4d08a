import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SecurityDevice } from '../../api/types';
import { TextStep } from '../shared/TextStep';
import { SecurityCardDiagram } from './SecurityCardDiagram';

const ANSWER_LENGTH = 4;

interface CardChallengeStepProps {
  card: SecurityDevice;
  submitLabel: string;
  initialErrorMessage?: string;
  onSubmit: (answer: string) => void | Promise<void>;
  onStepBack: () => void;
  children?: ReactNode;
}

export function CardChallengeStep({
  card: { cardChallenge, cardCodeCount, serialLastDigits },
  children,
  ...stepProps
}: CardChallengeStepProps): ReactNode {
  const { t } = useTranslation();
  if (!cardChallenge || !cardCodeCount) {
    throw new Error('card has no cardChallenge or cardCodeCount');
  }

  const title = t('securityDevices.kinds.security_card');
  return (
    <TextStep
      {...stepProps}
      header={{ title }}
      question={t('securityDevices.card.question', cardChallenge)}
      description={t('securityDevices.card.warning')}
      fieldProps={{ label: t('securityDevices.card.answerLabel'), secureTextEntry: true }}
      digitCount={ANSWER_LENGTH}
    >
      <SecurityCardDiagram {...cardChallenge} codeCount={cardCodeCount} title={`${title} ···${serialLastDigits}`} />
      {children}
    </TextStep>
  );
}
