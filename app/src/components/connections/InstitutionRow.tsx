import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Institution } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Avatar } from '../shared/Avatar';
import { Badge } from '../shared/Badge';
import { ChoiceRow } from '../shared/ChoiceRow';
import { ListRow } from '../shared/ListRow';

interface InstitutionRowProps {
  institution: Institution;
  isLinked: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

export function InstitutionRow({ institution, isLinked, isSelected, onToggle }: InstitutionRowProps): ReactNode {
  const { t } = useTranslation();
  const { selectTranslation } = useFormatters();
  const name = selectTranslation(institution.name, institution.nameEn);
  const avatar = <Avatar name={name} code={institution.code} />;
  if (isLinked) {
    return (
      <ListRow leading={avatar} title={name} trailing={<Badge label={t('connections.linked')} tone="success" />} />
    );
  }
  return <ChoiceRow role="checkbox" leading={avatar} title={name} isSelected={isSelected} onPress={onToggle} />;
}
