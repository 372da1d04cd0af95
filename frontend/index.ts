import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';

import { deviceAdapters } from '@/adapters/deviceAdapters';
import { App } from '@/app/App';

const apiUrl = z.string().parse(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { adapters: deviceAdapters, apiUrl }));
