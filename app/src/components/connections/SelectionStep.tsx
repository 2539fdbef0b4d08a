import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Connection, Institution, InstitutionList } from '../../api/types';
import { listIndustries, searchInstitutions } from '../../lib/connections';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { AppText } from '../shared/AppText';
import { BackGuard } from '../shared/BackGuard';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { SegmentedControl } from '../shared/SegmentedControl';
import { SplitRow } from '../shared/SplitRow';
import { SearchField } from '../shared/SearchField';
import { StatusView } from '../shared/StatusView';
import { StepScreen } from '../shared/StepScreen';
import { InstitutionRow } from './InstitutionRow';

interface SelectionStepProps {
  institutionList: InstitutionList;
  connections: Connection[];
  selectedCodes: string[];
  initialIndustry?: Institution['industry'];
  onChange: (selectedCodes: string[]) => void;
  onSubmit: () => void;
}

export function SelectionStep({
  institutionList: { items, scope },
  connections,
  selectedCodes,
  initialIndustry = 'bank',
  onChange,
  onSubmit,
}: SelectionStepProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const [industry, setIndustry] = useState(initialIndustry);

  const industries = listIndustries(items);
  const isSearching = searchText.trim() !== '';
  const visibleInstitutions = isSearching
    ? searchInstitutions(items, searchText)
    : items.filter((institution) => institution.industry === industry);
  // An expired connection can be selected, which renews it, and so can one that failed before its first figures.
  const linkedCodes = connections
    .filter(({ state, lastSyncAt }) => state !== 'expired' && (state !== 'error' || lastSyncAt !== null))
    .map((item) => item.institutionCode);
  const selectableCodes = visibleInstitutions.map(({ code }) => code).filter((code) => !linkedCodes.includes(code));

  const areSelected = (codes: string[]): boolean => codes.every((code) => selectedCodes.includes(code));
  function toggleCodes(codes: string[]): void {
    const otherCodes = selectedCodes.filter((code) => !codes.includes(code));
    onChange(areSelected(codes) ? otherCodes : [...otherCodes, ...codes]);
  }

  const institutionCount = selectedCodes.length;
  const submitLabel =
    institutionCount === 1 ? t('connections.select.submitOne') : t('connections.select.submit', { institutionCount });
  return (
    <StepScreen
      header={{ title: t('connections.link') }}
      question={t('connections.select.question')}
      description={t('connections.select.description')}
      footer={
        <Button
          label={institutionCount === 0 ? t('connections.select.submitNone') : submitLabel}
          isDisabled={institutionCount === 0 || isOffline}
          onPress={onSubmit}
        />
      }
    >
      <OfflineNotice />
      {scope === 'deposits' && <Banner message={t('connections.select.depositsOnly')} />}
      <SearchField label={t('connections.select.search')} value={searchText} onChangeText={setSearchText} />
      {!isSearching && industries.length > 1 && (
        <SegmentedControl
          options={industries.map((value) => ({ value, label: t(`connections.industries.${value}`) }))}
          selectedValue={industry}
          onSelect={setIndustry}
        />
      )}
      <SplitRow style={styles.toolbar}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('connections.select.selected', { institutionCount })}
        </AppText>
        {selectableCodes.length > 0 && (
          <Button
            label={t(areSelected(selectableCodes) ? 'connections.select.deselectAll' : 'connections.select.selectAll')}
            variant="text"
            size="small"
            style={styles.selectAll}
            onPress={() => toggleCodes(selectableCodes)}
          />
        )}
      </SplitRow>
      {visibleInstitutions.length === 0 ? (
        <StatusView
          icon="search"
          tone="neutral"
          title={t('connections.select.noMatch.title')}
          message={t('connections.select.noMatch.message')}
        />
      ) : (
        <Card>
          {visibleInstitutions.map((institution) => (
            <InstitutionRow
              key={institution.code}
              institution={institution}
              isLinked={linkedCodes.includes(institution.code)}
              isSelected={selectedCodes.includes(institution.code)}
              onToggle={() => toggleCodes([institution.code])}
            />
          ))}
        </Card>
      )}
      <BackGuard hasUnsavedInput={institutionCount > 0} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: spacing.xs },
  selectAll: { justifyContent: 'flex-end', marginVertical: -spacing.md },
});
