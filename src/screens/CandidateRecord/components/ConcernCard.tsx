import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components/atoms/Card';
import type { IconComponent } from '../../../components/atoms/Icon';
import { IconTile } from '../../../components/atoms/IconTile';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import type { Tone } from '../../../theme';
import { useStyles } from '../styles';

interface ConcernCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
  actions?: ReactElement | false;
}

export function ConcernCard({
  icon,
  tone,
  title,
  message,
  children,
  actions,
}: ConcernCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Text variant="cardTitle" heading style={styles.fill}>
          {title}
        </Text>
      </Row>
      <Text>{message}</Text>
      {children}
      {actions && <Row wraps>{actions}</Row>}
    </Card>
  );
}
