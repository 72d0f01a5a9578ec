import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../atoms/Logo';
import { Text } from '../atoms/Text';
import { HeaderBar } from './HeaderBar';

interface HomeHeaderProps {
  title: string;
  /** Round actions. */
  children?: ReactNode;
}

export function HomeHeader({ title, children }: HomeHeaderProps): ReactElement {
  return (
    <HeaderBar style={styles.row}>
      <Logo size={38} />
      <Text heading variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
