import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { radii, themedStyles, touchTarget, typeScale } from '../../../theme';
import { Icon } from '../../atoms/Icon';

interface CalendarProps {
  /** "2027-03-28". */
  day: string;
  onChange(day: string): void;
}

const arrows = { IconPrev: <Icon icon={ChevronLeft} />, IconNext: <Icon icon={ChevronRight} /> };

/** The picker only ever sees UTC: for any other zone it parses dates in a way that Hermes cannot. */
export function Calendar({ day, onChange }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      mode="single"
      timeZone="UTC"
      date={`${day}T00:00:00Z`}
      onChange={({ date }) => onChange((date as Date).toISOString().slice(0, 10))}
      firstDayOfWeek={1}
      disableMonthPicker
      disableYearPicker
      components={arrows}
      styles={useStyles()}
    />
  );
}

const arrow = {
  width: touchTarget,
  height: touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useStyles = themedStyles(({ colors }) => ({
  button_prev: arrow,
  button_next: arrow,
  month_selector_label: { ...typeScale.cardTitle, color: colors.heading },
  year_selector_label: { ...typeScale.cardTitle, color: colors.heading },
  weekday_label: { ...typeScale.captionStrong, color: colors.muted },
  day: { borderRadius: radii.row },
  day_label: { ...typeScale.body, color: colors.text },
  selected: { backgroundColor: colors.primary },
  selected_label: { ...typeScale.bodyStrong, color: colors.onPrimary },
}));
