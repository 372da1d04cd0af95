import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Platform } from 'react-native';

import type { ViewContext } from '@/types/graphics';

import { isAppActive } from './appState';
import { createRenderer } from './createRenderer';

/** Android destroys a covered view's context without an event; every call on it then returns undefined. */
export function isContextDestroyed(gl: ExpoWebGLRenderingContext): boolean {
  return !gl.getParameter(gl.VERSION);
}

export function createViewContext(gl: ExpoWebGLRenderingContext): ViewContext {
  return {
    isActive: isAppActive,
    createRenderer: () => createRenderer(gl),
    flushCommands(): void {
      // After endFrameEXP, iOS displays the previous frame again, but Android would display an undrawn buffer.
      if (Platform.OS === 'ios') {
        gl.endFrameEXP();
      } else if (Platform.OS === 'android') {
        gl.flushEXP();
      }
    },
    presentFrame(draw): void {
      // Waiting for the previous frame keeps frames from queuing without limit on a slow GPU. On iOS the wait
      // would freeze JavaScript if the app became inactive during it.
      if (Platform.OS === 'android') {
        gl.flushEXP();
      }
      // iOS replaces the view's framebuffer on a resize, and three.js would keep the previous binding.
      gl.bindFramebuffer(gl.FRAMEBUFFER, null);
      draw();
      gl.endFrameEXP();
    },
  };
}
