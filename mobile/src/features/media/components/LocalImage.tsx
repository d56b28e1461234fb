import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { useDevice } from '../../../context/DeviceContext';

export function LocalImage({
  path,
  style,
}: {
  path: string;
  style: StyleProp<ImageStyle>;
}) {
  const { fileStore } = useDevice();
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri: fileStore.getFileUri(path) }}
      style={style}
    />
  );
}
