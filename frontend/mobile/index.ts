import './src/device/polyfills';
import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceDependencies } from './src/device';

const dependencies = createDeviceDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
