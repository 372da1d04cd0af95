import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { deviceAdapters } from '@/adapters/deviceAdapters';
import { App } from '@/app/App';

import { getDevApiUrl } from './getDevApiUrl';
import { browserAdapters } from './standIns/browserAdapters';
import { enableTextInputGrowth } from './standIns/browserTextInputs';
import { followBrowserTextSize } from './standIns/browserTextSize';

const adapters = Platform.OS === 'web' ? browserAdapters : deviceAdapters;
const apiUrl = getDevApiUrl();

if (Platform.OS === 'web') {
  followBrowserTextSize();
  enableTextInputGrowth();
}
registerRootComponent(() => createElement(App, { adapters, apiUrl }));
