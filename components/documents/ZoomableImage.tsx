import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

const MAX_SCALE = 4;

/** Shows a local image, which it never copies to the image cache. */
export function ZoomableImage({ uri }: { uri: string }): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [scale, setScale] = useState(1);
  const [degrees, setDegrees] = useState(0);
  const [imageSize, setImageSize] = useState({ width: 1, height: 1 });

  const rotatedSize =
    degrees % 180 === 0 ? imageSize : { width: imageSize.height, height: imageSize.width };
  const fitRatio = Math.min(
    viewport.width / rotatedSize.width,
    viewport.height / rotatedSize.height,
  );
  const ratio = fitRatio * scale;
  const width = Math.max(viewport.width, rotatedSize.width * ratio);
  const height = Math.max(viewport.height, rotatedSize.height * ratio);

  return (
    <View className="flex-1 bg-canvas">
      <View className="flex-row justify-end px-2">
        <IconButton
          icon={RotateCw}
          label="Rotate"
          color="brandText"
          onPress={() => setDegrees(degrees + 90)}
        />
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          color="brandText"
          onPress={() => setScale(Math.max(1, scale - 1))}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          color="brandText"
          onPress={() => setScale(Math.min(MAX_SCALE, scale + 1))}
        />
      </View>
      <ScrollView style={{ flex: 1 }} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
        <ScrollView horizontal tabIndex={0}>
          <View className="items-center justify-center overflow-hidden" style={{ width, height }}>
            <Image
              source={uri}
              alt="Uploaded document"
              accessibilityLabel="Uploaded document"
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={(event) => setImageSize(event.source)}
              style={{
                width: imageSize.width * ratio,
                height: imageSize.height * ratio,
                transform: [{ rotate: `${degrees}deg` }],
              }}
            />
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
