import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CultureItem } from '../../api/types';
import { useCultureLabels } from '../../hooks/useCultureLabels';
import { useSerifStyle } from '../../hooks/useSerifStyle';
import { isProse, splitStanzas } from '../../lib/culture';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Overline } from './Overline';

export function LiteratureView({ item }: { item: CultureItem }): ReactNode {
  const { category } = useCultureLabels(item);
  const serifStyle = useSerifStyle();
  const { language } = item;
  const stanzaStyle = isProse(item.body) ? styles.paragraphs : styles.stanza;
  return (
    <View style={styles.page}>
      <View style={styles.heading}>
        <Overline label={category} color="warning" />
        <AppText role="heading" variant="literatureTitle" language={language} style={serifStyle}>
          {item.title}
        </AppText>
        {item.author !== null && (
          <AppText variant="secondary" color="caption" language={language}>
            {item.author}
          </AppText>
        )}
      </View>
      {splitStanzas(item.body).map((lines, stanzaIndex) => (
        <View key={stanzaIndex} accessible style={stanzaStyle}>
          {lines.map((line, lineIndex) => (
            <AppText key={lineIndex} variant="literature" language={language} style={serifStyle}>
              {line}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xxxl, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  heading: { gap: spacing.xs, marginBottom: -spacing.sm },
  // The gap tells the poet's line break from a line that has wrapped.
  stanza: { gap: spacing.sm },
  paragraphs: { gap: spacing.lg },
});
