import Camera from 'lucide-react-native/icons/camera';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AssignedTest, SectionOutline } from '../../../../core/contract';
import { totalsOf } from '../../../../core/rules/outline';
import { fullTimeMin } from '../../../../core/rules/schedule';
import { counted, formatNumber } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { GroupLabel } from '../../../components/atoms/GroupLabel';
import type { IconComponent } from '../../../components/atoms/Icon';
import { IconTile } from '../../../components/atoms/IconTile';
import { Row } from '../../../components/atoms/Row';
import { StatTile, StatTiles } from '../../../components/atoms/StatTile';
import { Text } from '../../../components/atoms/Text';
import { useStyles } from '../styles';

/** The paper's shape and rules, to read before the timer starts. */
export function Briefing({ test }: { test: AssignedTest }): ReactElement {
  const { outline, cameraRequired } = test;
  const { questionCount, totalMarks } = totalsOf(outline);
  return (
    <>
      <GroupLabel>About this test</GroupLabel>
      <Card>
        <StatTiles>
          <StatTile tone="success" label="Minutes" value={fullTimeMin(test)} />
          <StatTile tone="info" label="Questions" value={questionCount} />
          <StatTile tone="note" label="Marks" value={totalMarks} />
        </StatTiles>
        {outline.map(section => (
          <SectionSummary key={section.id} section={section} />
        ))}
      </Card>

      <GroupLabel>Good to know</GroupLabel>
      <Card>
        <Rule icon={Scale}>
          {outline.some(section => section.maxNegativeMarks > 0)
            ? 'Wrong answers to choice questions can cost marks. Leaving one blank costs nothing.'
            : 'There is no negative marking, so try every question.'}
        </Rule>
        {outline.some(section => section.timeLimitMin !== null) && (
          <Rule icon={Timer}>
            Timed sections open one after another. You can’t change one once its time is up.
          </Rule>
        )}
        <Rule icon={WifiOff}>
          Each answer is saved as you go, even if you lose your connection.
        </Rule>
        <Rule icon={Hourglass}>The test submits itself when time runs out.</Rule>
        {cameraRequired && (
          <Rule icon={Camera}>
            Your camera stays on until you submit. No video is recorded or sent.
          </Rule>
        )}
      </Card>
    </>
  );
}

function SectionSummary({ section }: { section: SectionOutline }): ReactElement {
  const styles = useStyles();
  const { name, questionCount, totalMarks, timeLimitMin, maxNegativeMarks } = section;
  return (
    <View style={styles.section}>
      <Text variant="bodyStrong" color="heading">
        {name}
      </Text>
      <Row wraps>
        <Chip label={counted(questionCount, 'question')} />
        <Chip label={counted(totalMarks, 'mark')} />
        {timeLimitMin !== null && <Chip tone="info" icon={Timer} label={`${timeLimitMin} min`} />}
        {maxNegativeMarks > 0 && (
          <Chip tone="danger" label={`Up to ${formatNumber(-maxNegativeMarks)} a wrong answer`} />
        )}
      </Row>
    </View>
  );
}

function Rule({ icon, children }: { icon: IconComponent; children: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="note" />
      <Text style={styles.grow}>{children}</Text>
    </View>
  );
}
