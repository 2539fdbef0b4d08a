import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Checkbox } from '../shared/Checkbox';
import { IconButton } from '../shared/IconButton';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { TERMS_DOCUMENTS, type TermsDocument } from './termsDocuments';

interface ConsentStepProps {
  header: StepHeader;
  description: string;
  onAccept: () => void;
}

export function ConsentStep({ header, description, onAccept }: ConsentStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [acceptedDocuments, setAcceptedDocuments] = useState<readonly TermsDocument[]>([]);
  const areAllAccepted = acceptedDocuments.length === TERMS_DOCUMENTS.length;

  function toggleDocument(document: TermsDocument): void {
    const otherDocuments = acceptedDocuments.filter((accepted) => accepted !== document);
    setAcceptedDocuments(acceptedDocuments.includes(document) ? otherDocuments : [...otherDocuments, document]);
  }

  return (
    <StepScreen
      header={header}
      question={t('auth.consent.question')}
      description={description}
      footer={<Button label={t('auth.consent.submit')} isDisabled={!areAllAccepted} onPress={onAccept} />}
    >
      <Card>
        <Checkbox
          label={t('auth.consent.agreeToAll')}
          weight="semibold"
          isChecked={areAllAccepted}
          onToggle={() => setAcceptedDocuments(areAllAccepted ? [] : TERMS_DOCUMENTS)}
        />
        <View>
          {TERMS_DOCUMENTS.map((document) => (
            <View key={document} style={styles.row}>
              <Checkbox
                label={t(`terms.${document}.title`)}
                isChecked={acceptedDocuments.includes(document)}
                onToggle={() => toggleDocument(document)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('auth.consent.read', { title: t(`terms.${document}.title`) })}
                onPress={() => navigation.navigate('Terms', { document })}
              />
            </View>
          ))}
        </View>
      </Card>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
