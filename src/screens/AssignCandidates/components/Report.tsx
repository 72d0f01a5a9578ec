import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssignmentReport } from '../../../../core/contract';
import { counted } from '../../../../core/text/words';
import { StatTile, StatTiles } from '../../../components/atoms/StatTile';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { spacing } from '../../../theme';

export function Report({
  added,
  alreadyAssigned,
  repeats,
  staff,
  unreadable,
  unreadableCount,
}: AssignmentReport): ReactElement {
  const lines = unreadable.map(({ line, text }) => `Line ${line}: ${text}`);
  if (unreadableCount > lines.length) {
    lines.push(`and ${unreadableCount - lines.length} more`);
  }
  return (
    <View aria-live="polite" style={styles.report}>
      <StatTiles>
        <StatTile value={added} label="Added" tone="success" />
        <StatTile value={alreadyAssigned} label="Already there" tone="info" />
        <StatTile
          value={unreadableCount}
          label="Not read"
          tone={unreadableCount > 0 ? 'warning' : 'neutral'}
        />
      </StatTiles>
      {repeats > 0 && (
        <Text variant="caption" color="muted">
          Skipped {counted(repeats, 'repeat')} in your list.
        </Text>
      )}
      {lines.length > 0 && (
        <Notice
          tone="warning"
          title="Left in the box for you to correct"
          message={lines.join('\n')}
        />
      )}
      {staff.length > 0 && (
        <Notice
          title="Admins and proctors can’t sit a test"
          message={`Left out: ${staff.join(', ')}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
