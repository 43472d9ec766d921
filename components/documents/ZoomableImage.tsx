import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { useZoomGesture } from '@/hooks/useZoomGesture';

const ZOOM_STEP = 2;

/** Shows a local image, which it never copies to the image cache. */
export function ZoomableImage({ uri }: { uri: string }): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [degrees, setDegrees] = useState(0);
  const [imageSize, setImageSize] = useState({ width: 1, height: 1 });

  const rotatedSize =
    degrees % 180 === 0 ? imageSize : { width: imageSize.height, height: imageSize.width };
  const fitRatio = Math.min(
    viewport.width / rotatedSize.width,
    viewport.height / rotatedSize.height,
  );
  const zoom = useZoomGesture(
    { width: rotatedSize.width * fitRatio, height: rotatedSize.height * fitRatio },
    viewport,
  );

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
          onPress={() => zoom.multiplyScale(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          color="brandText"
          onPress={() => zoom.multiplyScale(ZOOM_STEP)}
        />
      </View>
      <GestureHandlerRootView>
        <GestureDetector gesture={zoom.gesture}>
          <View
            collapsable={false}
            className="flex-1 items-center justify-center overflow-hidden"
            onLayout={(event) => setViewport(event.nativeEvent.layout)}
          >
            <Animated.View style={zoom.style}>
              <Image
                source={uri}
                alt="Uploaded document"
                accessibilityLabel="Uploaded document"
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                onLoad={(event) => setImageSize(event.source)}
                style={{
                  width: imageSize.width * fitRatio,
                  height: imageSize.height * fitRatio,
                  transform: [{ rotate: `${degrees}deg` }],
                }}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </View>
  );
}
