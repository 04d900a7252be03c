import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { wash } from '../styles/theme';

// Placed on a 390 by 844 phone, and stretched to any other.
const GLOWS = [
  { color: wash.mint, cx: 0, cy: 90, r: 380 },
  { color: wash.blue, cx: 400, cy: -20, r: 400 },
  { color: wash.haze, cx: 20, cy: 960, r: 420 },
];

/** The soft blue and mint ground behind Welcome, sign-in and the Watch tab. */
export function Wash() {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="none"
      >
        <Defs>
          {GLOWS.map(({ color, ...circle }, index) => (
            <RadialGradient
              key={color}
              id={`${id}${index}`}
              gradientUnits="userSpaceOnUse"
              {...circle}
            >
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
