import {
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_HEIGHT = 740;

/** The phone's screen, with the safe-area insets of a phone of its height. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const screenRef = useRef<HTMLElement>(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 0, height: 0 });

  useLayoutEffect(() => {
    function measureScreen(): void {
      const { clientWidth = 0, clientHeight = 0 } = screenRef.current ?? {};
      setFrame({ x: 0, y: 0, width: clientWidth, height: clientHeight });
    }
    measureScreen();
    window.addEventListener('resize', measureScreen);
    return () => window.removeEventListener('resize', measureScreen);
  }, []);

  const insets = frame.height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;
  return (
    <main id="phone" ref={screenRef}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </main>
  );
}
