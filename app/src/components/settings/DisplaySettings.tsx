import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { type Preferences, usePreferences } from '../../state/preferencesStore';
import { Card } from '../shared/Card';
import { OptionSheet } from '../shared/OptionSheet';
import { Toggle } from '../shared/Toggle';
import { SettingsRow } from './SettingsRow';

const LANGUAGES: Preferences['language'][] = ['system', 'ko', 'en'];
const APPEARANCES: Preferences['appearance'][] = ['system', 'light', 'dark'];

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const { preferencesStore } = useRuntime();
  const { language, appearance, areAmountsHidden } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  return (
    <>
      <Card>
        <SettingsRow
          icon="language"
          tone="pension"
          title={t('settings.language.title')}
          subtitle={t(`settings.language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="contrast"
          tone="investment"
          title={t('settings.appearance.title')}
          subtitle={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SettingsRow
          icon="eye-off"
          tone="primary"
          title={t('settings.hideAmounts.title')}
          subtitle={t('settings.hideAmounts.description')}
          trailing={
            <Toggle
              label={t('settings.hideAmounts.title')}
              isOn={areAmountsHidden}
              onToggle={() => void preferencesStore.setState({ areAmountsHidden: !areAmountsHidden })}
            />
          }
        />
      </Card>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language.title')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          selectedValue={language}
          onSelect={(value) => void preferencesStore.setState({ language: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
          selectedValue={appearance}
          onSelect={(value) => void preferencesStore.setState({ appearance: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
