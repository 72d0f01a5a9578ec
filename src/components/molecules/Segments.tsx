import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, spacing, themedStyles, touchTarget } from '../../theme';
import { Icon, type IconComponent } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  items: readonly { value: Value; label: string; icon?: IconComponent; disabled?: boolean }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({
  label,
  items,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [trackWidth, setTrackWidth] = useState(0);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const earlier = items.slice(
    0,
    items.findIndex(item => item.value === value),
  );
  const left = earlier.reduce((sum, item) => sum + (widths[item.value] ?? 0), 0);
  const offset = Math.max(0, left - (trackWidth - (widths[value] ?? 0)) / 2);

  useEffect(() => {
    scroller.current?.scrollTo({ x: offset, animated: false });
  }, [offset]);

  return (
    <View style={styles.track} onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {items.map(item => {
          const selected = item.value === value;
          const color = selected ? 'onPrimary' : 'muted';
          return (
            <Touchable
              key={item.value}
              role="tab"
              aria-selected={selected}
              disabled={item.disabled}
              onPress={() => onChange(item.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths(known => ({ ...known, [item.value]: layout.width }))
              }
              style={[styles.tab, item.disabled && styles.disabled]}
            >
              <View style={[styles.capsule, selected && styles.selected]}>
                {item.icon && <Icon icon={item.icon} size={14} color={color} />}
                <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
                  {item.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { borderRadius: touchTarget / 2, backgroundColor: colors.inset, overflow: 'hidden' },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: touchTarget,
    padding: spacing.xs,
    borderRadius: radii.pill,
    outlineOffset: -2,
  },
  capsule: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.6 },
  label: { maxWidth: 220 },
}));
