import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { routes } from '../../../../core/contract';
import { IconButton } from '../../../components/atoms/IconButton';
import { useServices } from '../../../context/AppContext';
import { useNotify } from '../../../context/ToastContext';
import { describeFailure } from '../../../services/api/failures';
import { useTheme } from '../../../theme';
import { styles } from '../styles';

export function ExportButton({ testId }: { testId: string }): ReactElement {
  const { api, ports } = useServices();
  const { colors } = useTheme();
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { fileName, csv } = await api.call(routes.exportMarks, { testId });
      await ports.share.shareFile({ name: fileName, mimeType: 'text/csv', text: csv });
    },
    onError: error => notify(describeFailure(error), 'danger'),
  });
  return isPending ? (
    <ActivityIndicator
      aria-label="Exporting marks"
      color={colors.heading}
      style={styles.exporting}
    />
  ) : (
    <IconButton icon={Download} label="Export marks" onPress={() => mutate()} />
  );
}
