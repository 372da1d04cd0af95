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
  function flushCommands(): void {
    // flushEXP waits for the GL thread. On iOS that would freeze JavaScript if the app became inactive meanwhile.
    if (Platform.OS === 'android') {
      gl.flushEXP();
    }
  }

  return {
    isActive: isAppActive,
    createRenderer: () => createRenderer(gl),
    flushCommands,
    presentFrame(draw): void {
      // Waiting for the previous frame keeps frames from queuing without limit on a slow GPU.
      flushCommands();
      // iOS replaces the view's framebuffer on a resize, and three.js would keep the previous binding.
      gl.bindFramebuffer(gl.FRAMEBUFFER, null);
      draw();
      gl.endFrameEXP();
    },
  };
}
