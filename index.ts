import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { startLaunch } from './app/launch';

const launch = startLaunch();

registerRootComponent(() => createElement(App, { launch }));
