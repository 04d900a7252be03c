import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { colors, wash } from '../../styles/theme';

const QR_EYES = 'M58 58h14v14H58zM88 58h14v14H88zM58 88h14v14H58z';
const QR_DOTS =
  'M63 63h4v4h-4zM93 63h4v4h-4zM63 93h4v4h-4zM77 57h6v12h-6zM57 77h12v6H57zM77 75h6v14h-6zM89 77h14v6H89zM86 87h8v8h-8zM77 97h9v6h-9zM97 92h6v11h-6z';

/** A drawing of the label on the back of the watch. */
export function WatchBack() {
  return (
    <View aria-hidden>
      <Svg width="100%" height={184} viewBox="0 0 160 184">
        <Rect x={48} width={64} height={184} rx={16} fill={wash.haze} />
        <Rect
          x={130}
          y={76}
          width={10}
          height={30}
          rx={4}
          fill={colors.danger}
        />
        <Rect
          x={26}
          y={30}
          width={108}
          height={124}
          rx={28}
          fill={colors.primary}
        />
        <Rect
          x={46}
          y={47}
          width={68}
          height={90}
          rx={8}
          fill={colors.surface}
        />
        <Path d={QR_EYES} fill="none" stroke={colors.text} strokeWidth={3} />
        <Path d={QR_DOTS} fill={colors.text} />
        <Path
          d="M58 115h44M68 126h24"
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
