import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PolicyOption, PolicyOptions } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { isClaimable } from '../../lib/claims';
import { GROUP_APPEARANCES } from '../contracts/contractAppearance';
import { Avatar } from '../shared/Avatar';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { ChoiceRow } from '../shared/ChoiceRow';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { GroupTitle } from '../shared/SectionTitle';

interface PolicyOptionListProps {
  options: PolicyOptions;
  selectedIds: string[];
  onToggle: (id: string) => void;
}

export function PolicyOptionList({ options, selectedIds, onToggle }: PolicyOptionListProps): ReactNode {
  const { t } = useTranslation();
  const { policies, linkedPolicies } = options;
  return (
    <>
      {!policies.some(isClaimable) && <Banner tone="warning" message={t('claims.policy.noneEligible')} />}
      <Card>
        {policies.map((policy) => (
          <PolicyOptionRow
            key={policy.id}
            policy={policy}
            isSelected={selectedIds.includes(policy.id)}
            onToggle={() => onToggle(policy.id)}
          />
        ))}
      </Card>
      {selectedIds.length > 1 && <Banner icon="documents" tone="primary" message={t('claims.policy.uploadOnce')} />}
      {linkedPolicies.length > 0 && (
        <>
          <GroupTitle title={t('claims.policy.linkedTitle')} />
          <Card>
            {linkedPolicies.map((policy) => (
              <LinkedPolicyRow key={policy.id} policy={policy} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

interface PolicyOptionRowProps {
  policy: PolicyOption;
  isSelected: boolean;
  onToggle: () => void;
}

function PolicyOptionRow({ policy, isSelected, onToggle }: PolicyOptionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatProductName, selectTranslation } = useFormatters();
  const title = formatProductName(policy);
  const benefitNames = policy.benefits.map(({ name, nameEn }) => selectTranslation(name, nameEn)).join(', ');
  const subtitle = t(`claims.policy.eligibilities.${policy.eligibility}`, { benefitNames });

  if (!isClaimable(policy)) {
    const icon = <IconTile {...GROUP_APPEARANCES.insurance} tone="neutral" />;
    return <ListRow leading={icon} title={title} titleColor="caption" subtitle={subtitle} />;
  }
  return (
    <ChoiceRow
      role="checkbox"
      leading={<IconTile {...GROUP_APPEARANCES.insurance} />}
      title={title}
      subtitle={subtitle}
      subtitleColor={policy.eligibility === 'covered' ? 'success' : 'caption'}
      isSelected={isSelected}
      onPress={onToggle}
    />
  );
}

function LinkedPolicyRow({ policy }: { policy: PolicyOptions['linkedPolicies'][number] }): ReactNode {
  const { t } = useTranslation();
  const { formatProductName, selectTranslation } = useFormatters();
  const insurerName = selectTranslation(policy.insurer.name, policy.insurer.nameEn);
  return (
    <ListRow
      leading={<Avatar name={insurerName} code={policy.insurer.code} />}
      title={formatProductName(policy)}
      subtitle={t('claims.policy.claimWithInsurer', { insurerName })}
    />
  );
}
