import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState, type ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { Side } from '../../../../core/authoring/merge';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { Sheet } from '../../../components/organisms/Sheet';
import { useStyles } from '../styles';

interface ClashChoiceProps {
  clashes: string[];
  onChoose(winner: Side): void;
}

export function ClashChoice({ clashes, onChoose }: ClashChoiceProps): ReactElement {
  const styles = useStyles();
  const focused = useIsFocused();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Review someone else’s changes" icon={GitMerge} onPress={() => setOpen(true)} />
      <Sheet
        visible={open && focused}
        title="Someone else edited this test"
        onClose={() => setOpen(false)}
        footer={
          <Row>
            <Button
              label="Use theirs"
              variant="outlined"
              onPress={() => onChoose('theirs')}
              style={styles.fill}
            />
            <Button label="Keep mine" onPress={() => onChoose('mine')} style={styles.fill} />
          </Row>
        }
      >
        <Text color="muted">
          Choose whose version of the following stays. Everything else that either of you changed is
          kept.
        </Text>
        {clashes.map(clash => (
          <ListRow key={clash} title={clash} icon={GitMerge} tone="warning" />
        ))}
      </Sheet>
    </>
  );
}
