import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Toast, type ToastContent } from '../components/organisms/Toast';

const TOAST_MS = 3000;

type Notify = (message: string, tone?: ToastContent['tone']) => void;

const ToastContext = createContext<Notify | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent>();
  const notify = useCallback<Notify>(
    (message, tone = 'success') => setContent({ message, tone }),
    [],
  );

  useEffect(() => {
    if (content) {
      const timer = setTimeout(() => setContent(undefined), TOAST_MS);
      return () => clearTimeout(timer);
    }
  }, [content]);

  return (
    <ToastContext value={notify}>
      {children}
      <Toast content={content} />
    </ToastContext>
  );
}

export function useNotify(): Notify {
  const notify = useContext(ToastContext);
  if (!notify) {
    throw new Error('useNotify needs a ToastProvider above it.');
  }
  return notify;
}
