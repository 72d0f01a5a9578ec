import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from '../../../components/atoms/Text';
import { Sheet } from '../../../components/organisms/Sheet';
import { spacing } from '../../../theme';
import { GRID_MARGIN, layOutPalette } from '../paletteLayout';
import { useCurrentQuestion, type SittingProps } from '../useSitting';
import { PaletteCell } from './PaletteCell';
import { SubmitFooter } from './SubmitConfirmation';
import { Tally } from './Tally';

/** Rows above the current question's that are in view on opening. */
const LEAD_ROWS = 3;
const ROWS_IN_VIEW = 7;

export function Palette({ sitting, onClose }: SittingProps & { onClose(): void }): ReactElement {
  const current = useCurrentQuestion(sitting);
  const { width, fontScale } = useWindowDimensions();
  const { rows, cellSize } = useMemo(
    () => layOutPalette(sitting.questions, width, fontScale),
    [sitting, width, fontScale],
  );
  const currentRow = rows.findIndex(({ questions }) => questions.includes(current));

  return (
    <Sheet
      visible
      scroll={false}
      title="All questions"
      onClose={onClose}
      footer={<SubmitFooter sitting={sitting} />}
    >
      <Tally sitting={sitting} style={styles.tally} />
      <FlatList
        data={rows}
        getItemLayout={(_rows, index) => ({ length: 0, offset: 0, ...rows[index], index })}
        initialScrollIndex={Math.max(
          Math.min(currentRow - LEAD_ROWS, rows.length - ROWS_IN_VIEW),
          0,
        )}
        // The rest arrive while the sheet is still fading in.
        initialNumToRender={LEAD_ROWS + 1}
        windowSize={3}
        style={{ maxHeight: (ROWS_IN_VIEW - 0.5) * cellSize }}
        contentContainerStyle={styles.grid}
        renderItem={({ item: { heading, questions, length } }) => (
          <View style={[styles.row, { height: length }]}>
            {heading !== undefined && (
              <Text
                heading
                variant="captionStrong"
                color="muted"
                numberOfLines={1}
                style={styles.heading}
              >
                {heading}
              </Text>
            )}
            <View style={styles.cells}>
              {questions.map(placed => (
                <PaletteCell
                  key={placed.number}
                  sitting={sitting}
                  placed={placed}
                  size={cellSize}
                  isCurrent={placed === current}
                  onChosen={onClose}
                />
              ))}
            </View>
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tally: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  grid: { paddingHorizontal: GRID_MARGIN },
  row: { justifyContent: 'flex-end' },
  heading: { paddingHorizontal: spacing.xs },
  cells: { flexDirection: 'row' },
});
