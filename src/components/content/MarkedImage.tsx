import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PhotoImage } from '../../domain/photos/formPhotos';
import { buildMarkupStrokes } from '../../domain/photos/markupGeometry';

/** The SVG alignment that places the mark-up exactly as `resizeMode` places the image. */
const ASPECT_RATIO_MODES = { contain: 'xMidYMid meet', cover: 'xMidYMid slice' } as const;

interface MarkedImageProps {
  photo: PhotoImage;
  uri: string;
  resizeMode: keyof typeof ASPECT_RATIO_MODES;
  /** Shown if the file is missing or cannot be decoded. */
  fallback: ReactNode;
}

/** Fills its parent with a photo and draws its mark-up over it. */
export function MarkedImage({ photo, uri, resizeMode, fallback }: MarkedImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === failedUri) {
    return <View style={styles.fallback}>{fallback}</View>;
  }
  return (
    <View style={styles.container}>
      <Image
        source={{ uri }}
        resizeMode={resizeMode}
        onError={() => setFailedUri(uri)}
        style={styles.container}
      />
      {photo.markup.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          preserveAspectRatio={ASPECT_RATIO_MODES[resizeMode]}
          style={StyleSheet.absoluteFill}
        >
          {buildMarkupStrokes(photo).map(({ pathData, color, width }, index) => (
            <Path
              key={index}
              d={pathData}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
