import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';

interface FooterLinkProps {
  question: string;
  label: string;
  onPress(): void;
  disabled?: boolean;
  busy?: boolean;
}

export function FooterLink({ question, ...buttonProps }: FooterLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="muted" centered>
        {question}
      </Text>
      <Button variant="plain" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
