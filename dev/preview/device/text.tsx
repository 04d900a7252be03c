import type { SizedText } from '@mitaine/app/src/device/text';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useSettings } from '../phone/settings';

const Scale = createContext(1);

/** Applies the phone's text size to the app, and through base.css to the browser's own fields. */
export function TextSize({ children }: { children: ReactNode }) {
  const scale = useSettings().settings.largeText ? 2 : 1;
  useLayoutEffect(() => {
    document.body.classList.toggle('large-text', scale > 1);
  }, [scale]);
  return <Scale value={scale}>{children}</Scale>;
}

function shrinkToFit(element: HTMLElement, from: number) {
  const words = document.createRange();
  words.selectNodeContents(element);
  for (let size = from; size > from / 2; size -= 0.5) {
    element.style.fontSize = `${size}px`;
    const { width } = element.getBoundingClientRect();
    if (words.getBoundingClientRect().width <= width) return;
  }
}

/** A browser has no text size, and ignores the three props by which a phone limits it. */
function ScaledText({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  adjustsFontSizeToFit,
  style,
  ...props
}: TextProps) {
  const most = allowFontScaling ? maxFontSizeMultiplier || Infinity : 1;
  const scale = Math.min(use(Scale), most);
  const drawn = StyleSheet.flatten(style);
  const fontSize = drawn?.fontSize && drawn.fontSize * scale;
  const lineHeight = drawn?.lineHeight && drawn.lineHeight * scale;

  const ref = useRef<Text>(null);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!adjustsFontSizeToFit || !fontSize || !(element instanceof HTMLElement))
      return;
    // Once it is laid out, which on a hidden tab is at its first visit.
    const observer = new ResizeObserver(() => {
      if (element.clientWidth === 0) return;
      observer.disconnect();
      shrinkToFit(element, fontSize);
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [adjustsFontSizeToFit, fontSize, props.children]);

  return (
    <Text
      ref={ref}
      style={[style, scale > 1 && { fontSize, lineHeight }]}
      {...props}
    />
  );
}

export const text: SizedText = { Text: ScaledText, useScale: () => use(Scale) };
