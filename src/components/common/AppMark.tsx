import Svg, { Circle, G, Path } from 'react-native-svg';

/** The figure from the app icon. */
export function AppMark({ size = 140 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="56 56 400 400">
      <G fill="none" stroke="#FFFFFF" strokeWidth="36" strokeLinecap="round">
        <Circle cx="256" cy="134" r="46" fill="#FFFFFF" stroke="none" />
        <Path d="M116 166C180 252 332 252 396 166" />
        <Path d="M214 288H298" />
        <Path d="M226 344H286" stroke="#FFC107" />
        <Path d="M238 400H274" />
      </G>
    </Svg>
  );
}
