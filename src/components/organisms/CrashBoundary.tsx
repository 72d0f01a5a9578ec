import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { ErrorState } from '../molecules/ErrorState';

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ErrorState
        title="Something went wrong"
        message="This couldn’t be shown. Everything already saved is safe."
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

export function CrashBoundary({
  resetKey,
  children,
}: {
  resetKey?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashNotice} resetKeys={[resetKey]}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
}));
