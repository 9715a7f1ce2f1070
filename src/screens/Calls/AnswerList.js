import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';

export function AnswerList({ answers }) {
  return (
    <View style={[commonStyles.wrap, styles.list]}>
      {answers.map((answer, index) => (
        <Answer key={index} {...answer} />
      ))}
    </View>
  );
}

/** An answer with a `label` needs no question beside it. `passed` is null if any answer qualifies. */
function Answer({ question, text, label, passed }) {
  if (label) {
    return <ResultBadge label={label} passed={passed} />;
  }
  if (passed === null) {
    return (
      <View style={styles.fullRow}>
        <AppText variant="secondary">{question}</AppText>
        <AppText>{text}</AppText>
      </View>
    );
  }
  return (
    <View style={[commonStyles.rowBetween, styles.fullRow]}>
      <AppText variant="secondary" style={commonStyles.fill}>
        {question}
      </AppText>
      <ResultBadge label={text} passed={passed} />
    </View>
  );
}

function ResultBadge({ label, passed }) {
  return (
    <View accessible accessibilityLabel={`${label}, ${passed ? 'qualifies' : 'doesn’t qualify'}`}>
      <Badge
        label={label}
        tone={passed ? 'success' : 'danger'}
        icon={passed ? 'checkmark' : 'close'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.md },
  fullRow: { width: '100%' },
});
