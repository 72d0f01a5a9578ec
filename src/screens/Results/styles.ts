import { spacing, themedStyles, touchTarget } from '../../theme';

export const PLOT_HEIGHT = 96;

export const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stretchedRow: { flexDirection: 'row', gap: spacing.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    justifyContent: 'space-between',
  },
  fill: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  headlineText: { flex: 1, minWidth: 120, gap: spacing.xs },
  stack: { gap: spacing.sm },
  sectionName: { flexShrink: 1, marginRight: 'auto' },
  sectionBar: { minHeight: touchTarget, paddingBottom: spacing.sm },
  timeAxis: {
    minHeight: PLOT_HEIGHT,
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bars: { flexDirection: 'row' },
  timeBar: { flex: 1, alignItems: 'center' },
  overlay: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  ruled: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  nameCell: { flex: 1.6 },
  figureCell: { flex: 1, alignItems: 'flex-end' },
}));
