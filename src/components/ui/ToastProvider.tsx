import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Toast, type ToastContent } from './Toast';

const DURATION_MS = 6000;
const DURATION_WITH_ACTION_MS = 12_000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Reports the height of the map's footer, which a toast must not cover. */
export const FooterHeightContext = createContext<(height: number) => void>(() => undefined);

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

/** Shows one toast at a time above its children. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (!toast) return undefined;
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      {toast && <Toast {...toast} footerHeight={footerHeight} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
