import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { wash } from '../styles/theme';

const GLOWS = [
  { color: wash.mint, cx: '0%', cy: '15%', r: '55%' },
  { color: wash.blue, cx: '105%', cy: '-8%', r: '58%' },
  { color: wash.haze, cx: '0%', cy: '130%', r: '70%' },
];

/** The soft blue and mint ground behind Welcome, sign-in and the Watch tab. */
export function Wash() {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ color, ...circle }, index) => (
            <RadialGradient key={color} id={`${id}${index}`} {...circle}>
              <Stop offset={0} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color }, index) => (
          <Rect
            key={color}
            width="100%"
            height="100%"
            fill={`url(#${id}${index})`}
          />
        ))}
      </Svg>
    </View>
  );
}
