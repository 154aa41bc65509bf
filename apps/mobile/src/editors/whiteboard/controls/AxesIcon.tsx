import Svg, { Path } from 'react-native-svg';
import type { IconComponent } from '../../../ui/Icon';

export const AxesIcon: IconComponent = ({ size, color }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path
      d="M2 15h20m-3-3 3 3-3 3M9 22V2M6 5l3-3 3 3"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
