import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { deviceAdapters } from '@/adapters/deviceAdapters';
import { App } from '@/app/App';

import { getDevApiUrl } from './getDevApiUrl';
import { browserAdapters } from './standIns/browserAdapters';

const adapters = Platform.OS === 'web' ? browserAdapters : deviceAdapters;
const apiUrl = getDevApiUrl();

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
