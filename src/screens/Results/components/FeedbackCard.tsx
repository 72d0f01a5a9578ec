import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { useStyles } from '../styles';

export function FeedbackCard({ sentences }: { sentences: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={Lightbulb} tone="warning" />
        <Text variant="cardTitle" heading>
          Feedback
        </Text>
      </View>
      {sentences.map((sentence, index) => (
        <Text key={sentence} variant={index === 0 ? 'bodyStrong' : 'body'}>
          {sentence}
        </Text>
      ))}
    </Card>
  );
}
