import { AppText } from '../../components/ui/AppText';
import { SPACING } from '../../constants/theme';
import { splitTemplate } from '../../lib/messageTemplates';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** A step's body with its placeholders highlighted. */
export function TemplateText({ template }) {
  const styles = useStyles();

  return (
    <AppText>
      {splitTemplate(template).map(({ text, isPlaceholder }, index) =>
        isPlaceholder ? (
          <AppText key={index} variant="bodyStrong" color="primary" style={styles.placeholder}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  placeholder: { backgroundColor: tones.primary.fill, borderRadius: SPACING.xs },
}));
