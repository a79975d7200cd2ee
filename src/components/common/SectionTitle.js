import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
