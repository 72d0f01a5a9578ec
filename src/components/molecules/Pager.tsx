import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADMIN_PAGE_SIZE } from '../../../core/contract';
import { spacing } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';

interface StepperProps<Place> {
  label: string;
  /** What is stepped through, as in "Next page". */
  noun: string;
  previous: Place | null;
  next: Place | null;
  onChange(place: Place): void;
}

export function Stepper<Place>({
  label,
  noun,
  previous,
  next,
  onChange,
}: StepperProps<Place>): ReactElement {
  const towards = (place: Place | null): { disabled: boolean; onPress(): void } => ({
    disabled: place === null,
    onPress: () => place !== null && onChange(place),
  });
  return (
    <View style={styles.row}>
      <IconButton filled icon={ChevronLeft} label={`Previous ${noun}`} {...towards(previous)} />
      <Text variant="label" color="muted" centered tabular aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton filled icon={ChevronRight} label={`Next ${noun}`} {...towards(next)} />
    </View>
  );
}

export interface Paging {
  page: number;
  onPageChange(page: number): void;
}

/** Draws nothing when everything fits on one page. */
export function Pager({
  page,
  total,
  onPageChange,
}: Paging & { total: number }): ReactElement | null {
  const lastPage = Math.max(Math.ceil(total / ADMIN_PAGE_SIZE) - 1, page);
  return lastPage === 0 ? null : (
    <Stepper
      label={`Page ${page + 1} of ${lastPage + 1}`}
      noun="page"
      previous={page > 0 ? page - 1 : null}
      next={page < lastPage ? page + 1 : null}
      onChange={onPageChange}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
