import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { pageContent } from '../../theme';
import { Prompt } from './Prompt';
import { useScroller, type Scroller } from './useScroller';

interface QuestionPageProps extends ComponentProps<typeof Prompt> {
  /** The answer, which can then change without the page around it being drawn again. */
  children(scroller: Scroller): ReactNode;
}

export function QuestionPage({ children, ...prompt }: QuestionPageProps): ReactElement {
  const scroller = useScroller(prompt.question.id);
  return (
    <View ref={scroller.viewport} collapsable={false} style={styles.viewport}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
        {...scroller.scrollViewProps}
      >
        <Prompt {...prompt} />
        {children(scroller)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
