import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ThemePref } from '../../../../core/contract';
import type { IconComponent } from '../../../components/atoms/Icon';
import { Segments } from '../../../components/molecules/Segments';
import { useServices } from '../../../context/AppContext';
import { useNotify } from '../../../context/ToastContext';

const THEMES: { value: ThemePref; label: string; icon: IconComponent }[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function ThemeChoice(): ReactElement {
  const { appearance } = useServices();
  const notify = useNotify();
  const themePref = useStore(appearance.state, state => state.themePref);

  function choose(chosen: ThemePref): void {
    appearance
      .choose(chosen)
      .catch(() => notify('This device could not remember your choice', 'warning'));
  }

  return <Segments label="Dark mode" items={THEMES} value={themePref} onChange={choose} />;
}
