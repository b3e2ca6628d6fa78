import { Image, type ImageProps } from 'expo-image';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import logo from '../../assets/characters/logo.svg';
import { illustrationSources, type IllustrationName } from './illustrationSources';

interface IllustrationProps extends Pick<ImageProps, 'contentFit' | 'contentPosition'> {
  name: IllustrationName;
  /** Defaults to the artwork's own width. */
  width?: DimensionValue;
  /** Defaults to the height that preserves the aspect ratio. */
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function Illustration({
  name,
  width,
  height,
  contentFit = 'contain',
  contentPosition,
  style,
}: IllustrationProps) {
  const artwork = illustrationSources[name];
  const heightStyle =
    height === undefined ? { aspectRatio: artwork.width / artwork.height } : { height };
  return (
    <View aria-hidden style={[{ width: width ?? artwork.width }, heightStyle, style]}>
      <Image
        source={artwork.source}
        contentFit={contentFit}
        contentPosition={contentPosition}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface LogoProps {
  size?: number;
}

export function Logo({ size = 76 }: LogoProps) {
  return (
    <View aria-hidden>
      <Image source={logo} contentFit="contain" style={{ width: size, height: size }} />
    </View>
  );
}
