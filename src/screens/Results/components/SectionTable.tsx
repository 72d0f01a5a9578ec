import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SectionScore } from '../../../../core/contract';
import { formatNumber } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { useStyles } from '../styles';

export function SectionTable({ sections }: { sections: SectionScore[] }): ReactNode {
  return (
    <Card>
      <Text variant="cardTitle" heading>
        Section breakdown
      </Text>
      <View role="table" aria-label="Section breakdown">
        <Row cells={['Section', 'Marks', 'Accuracy']} isHeader />
        {sections.map(({ sectionId, name, score, total, accuracyPct }) => (
          <Row
            key={sectionId}
            cells={[name, `${formatNumber(score)} / ${total}`, `${accuracyPct}%`]}
          />
        ))}
      </View>
    </Card>
  );
}

function Row({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, !isHeader && styles.ruled]}>
      {cells.map((cell, column) => (
        <View
          key={column}
          role={isHeader ? 'columnheader' : 'cell'}
          style={column === 0 ? styles.nameCell : styles.figureCell}
        >
          {isHeader ? (
            <Text variant="caption" color="muted">
              {cell}
            </Text>
          ) : (
            <Text variant="label">{cell}</Text>
          )}
        </View>
      ))}
    </View>
  );
}
