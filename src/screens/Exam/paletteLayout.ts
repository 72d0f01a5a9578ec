import type { PlacedQuestion } from '../../../core/rules/schedule';
import { contentColumn } from '../../theme';

export const GRID_MARGIN = 12;
const SMALLEST_CELL = 56;
const HEADING_HEIGHT = 30;

interface PaletteRow {
  /** On a section's first row. */
  heading?: string;
  questions: PlacedQuestion[];
  offset: number;
  length: number;
}

/** Knowing every row's place lets a long paper's palette draw only the rows in view. */
export function layOutPalette(
  questions: PlacedQuestion[],
  windowWidth: number,
  fontScale: number,
): { rows: PaletteRow[]; cellSize: number } {
  const width = Math.min(windowWidth, contentColumn.maxWidth) - 2 * GRID_MARGIN;
  const columns = Math.floor(width / (SMALLEST_CELL * Math.sqrt(fontScale)));
  const cellSize = Math.floor(width / columns);
  const rows: PaletteRow[] = [];
  for (const placed of questions) {
    const last = rows.at(-1);
    const opensSection = last?.questions[0]?.section !== placed.section;
    if (last && !opensSection && last.questions.length < columns) {
      last.questions.push(placed);
    } else {
      rows.push({
        heading: opensSection ? placed.section.name : undefined,
        questions: [placed],
        offset: last ? last.offset + last.length : 0,
        length: cellSize + (opensSection ? HEADING_HEIGHT * fontScale : 0),
      });
    }
  }
  return { rows, cellSize };
}
