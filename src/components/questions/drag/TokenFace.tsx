import Grip from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { radii, spacing, themedStyles, touchTarget } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import { Row } from '../../atoms/Row';
import { Text } from '../../atoms/Text';

export const EMPTY_SLOT = 'Drop here';

export interface TokenFaceProps {
  /** None for an empty slot. */
  text?: string;
  placed?: boolean;
  selected?: boolean;
  /** A token could land here now. */
  inviting?: boolean;
}

export function TokenFace({ text, placed, selected, inviting }: TokenFaceProps): ReactElement {
  const styles = useStyles();
  const empty = text === undefined;
  const ink = placed ? 'onAccent' : 'onPrimary';
  return (
    <Row
      style={[
        styles.token,
        placed && styles.placed,
        empty && [styles.empty, inviting && styles.inviting],
        selected && styles.selected,
      ]}
    >
      {!empty && <Icon icon={Grip} size={16} color={ink} />}
      <Text
        variant={empty ? 'captionStrong' : 'label'}
        color={empty ? 'muted' : ink}
        style={styles.text}
      >
        {text ?? EMPTY_SLOT}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  token: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: 6,
    paddingEnd: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.primary,
  },
  placed: { backgroundColor: colors.accent },
  empty: {
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  inviting: { borderColor: colors.success, backgroundColor: colors.successBg },
  selected: { boxShadow: `0 0 0 2px ${colors.card}, 0 0 0 5px ${colors.info}` },
  text: { flexShrink: 1 },
}));
