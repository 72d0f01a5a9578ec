import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';
import type { SectionScore } from '../../../../core/contract';
import { counted, formatNumber } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { useTheme } from '../../../theme';
import { useStyles } from '../styles';

const ROW_HEIGHT = 16;
const BAR = { y: 3, height: 10, rx: 5 };

const percentEarned = ({ score, total }: SectionScore): number => (score * 100) / total;

export function SectionChart({ sections }: { sections: SectionScore[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [chosenId, setChosenId] = useState<string>();
  const lowest = Math.floor(Math.min(0, ...sections.map(percentEarned)));
  const lengthOf = (percent: number): string => `${(percent * 100) / (100 - lowest)}%`;
  const zero = lengthOf(-lowest);

  return (
    <Card>
      <Text variant="cardTitle" heading>
        By section
      </Text>
      <View>
        {sections.map(section => {
          const { sectionId, name, score, total, pendingMarks } = section;
          const percent = percentEarned(section);
          const waiting =
            pendingMarks > 0 ? `, with ${counted(pendingMarks, 'mark')} still to grade` : '';
          const value = `${formatNumber(Math.round(percent))}% of its marks${waiting}`;
          return (
            <Touchable
              key={sectionId}
              aria-expanded={sectionId === chosenId}
              style={styles.sectionBar}
              onPress={() => setChosenId(sectionId === chosenId ? undefined : sectionId)}
            >
              <View style={styles.row}>
                <Text variant="label" style={styles.sectionName} numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="captionStrong" tabular>
                  {formatNumber(score)}/{total}
                </Text>
              </View>
              <Svg width="100%" height={ROW_HEIGHT}>
                <Rect {...BAR} width="100%" fill={colors.hairline} />
                <Rect
                  {...BAR}
                  x={lengthOf(Math.min(percent, 0) - lowest)}
                  width={lengthOf(Math.abs(percent))}
                  fill={score < 0 ? colors.danger : colors.chart}
                />
                {lowest < 0 && <Line x1={zero} x2={zero} y2={ROW_HEIGHT} stroke={colors.muted} />}
              </Svg>
              {sectionId === chosenId && <Text variant="captionStrong">{value}</Text>}
            </Touchable>
          );
        })}
        <View style={styles.spread} aria-hidden>
          <Text variant="caption" color="muted">
            {formatNumber(lowest)}%
          </Text>
          <Text variant="caption" color="muted">
            100%
          </Text>
        </View>
      </View>
    </Card>
  );
}
