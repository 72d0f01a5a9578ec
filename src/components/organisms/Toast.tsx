import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radii, spacing, themedStyles } from '../../theme';
import { IconTile } from '../atoms/IconTile';
import { RowText } from '../molecules/RowText';
import { useAnnouncement } from '../molecules/useAnnouncement';

/** Leaves Back, and an exam's timer, in view. */
const HEADER_CLEARANCE = 56;

const icons = { success: CircleCheck, info: Info, warning: CircleAlert, danger: CircleAlert };

export interface ToastContent {
  message: string;
  tone: keyof typeof icons;
}

/** Stays mounted while empty, because a live region announces only changes. */
export function Toast({ content }: { content?: ToastContent }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(content?.message);
  return (
    <View role="log" style={[styles.region, { top: top + HEADER_CLEARANCE }]}>
      {content && (
        <View style={styles.toast}>
          <IconTile icon={icons[content.tone]} tone={content.tone} round />
          <RowText variant="label" title={content.message} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  region: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
  toast: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.raisedShadow}`,
  },
}));
