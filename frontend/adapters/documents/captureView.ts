import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.92;

export function captureView(view: View): Promise<string> {
  return captureRef(view, {
    format: 'jpg',
    quality: JPEG_QUALITY,
    // Unlike a temporary file, this is also readable in Expo Go on Android.
    result: 'data-uri',
    // The default method of iOS can return a blank image for a view that is not on the screen.
    useRenderInContext: true,
  });
}
