import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Row';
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
    <Row wraps style={styles.row}>
      <Text color="muted" centered>
        {question}
      </Text>
      <Button variant="plain" {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, justifyContent: 'center' },
});
