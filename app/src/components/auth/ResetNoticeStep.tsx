import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../settings/SettingsRow';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { type StepHeader, StepScreen } from '../shared/StepScreen';

const EFFECTS = [
  { name: 'devices', icon: 'phone-portrait' },
  { name: 'otp', icon: 'timer' },
  { name: 'hold', icon: 'hourglass' },
] as const;

interface ResetNoticeStepProps {
  header: StepHeader;
  /** Why the reset is necessary. */
  notice?: string;
  onAccept: () => void;
  /** Returns to the entry of the current PIN. */
  onCancel?: () => void;
}

/** Lists what a PIN reset revokes and delays, before the member chooses the new PIN. */
export function ResetNoticeStep({ header, notice, onAccept, onCancel }: ResetNoticeStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen
      header={{ ...header, title: t('auth.resetPin') }}
      question={t('auth.reset.question')}
      description={t('auth.reset.description')}
      footer={<Button label={t('auth.reset.submit')} onPress={onAccept} />}
    >
      {notice !== undefined && <Banner tone="warning" icon="lock-closed" message={notice} />}
      <Card>
        {EFFECTS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`auth.reset.effects.${name}.title`)}
            subtitle={t(`auth.reset.effects.${name}.detail`)}
          />
        ))}
      </Card>
      {onCancel && <Button label={t('auth.reset.cancel')} variant="text" size="small" onPress={onCancel} />}
    </StepScreen>
  );
}
