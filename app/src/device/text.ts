import type { ComponentType } from 'react';
import type { TextProps } from 'react-native';

/** Text at the size chosen in the phone's settings. */
export interface SizedText {
  Text: ComponentType<TextProps>;
  /** 2 when text is at 200%. */
  useScale: () => number;
}
