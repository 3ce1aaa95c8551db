import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Touchable } from '../../../components/core/Touchable';
import { Typography } from '../../../components/core/Typography';
import { SPACING } from '../../../theme/metrics';

interface LicenceRowProps {
  name: string;
  licence: string;
  text: string;
}

export function LicenceRow({
  name,
  licence,
  text,
}: LicenceRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`${name}, ${licence}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.texts}>
          <Typography variant="rowTitle">{name}</Typography>
          <Typography variant="caption" color="textSecondary">
            {licence}
          </Typography>
        </View>
        <Icon
          name={isExpanded ? 'chevronDown' : 'chevronRight'}
          color="textSecondary"
          size={18}
        />
      </Touchable>
      {/* iOS draws nothing for one very tall Text. */}
      {isExpanded &&
        text.split('\n\n').map((paragraph, index) => (
          <Typography
            key={index}
            variant="caption"
            color="textSecondary"
            selectable
            style={styles.licenceText}
          >
            {paragraph}
          </Typography>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  licenceText: { marginBottom: SPACING.lg },
});
