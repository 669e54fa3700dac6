import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phoneServices } from '@/device/expo/phoneServices';
import { App } from './App';

registerRootComponent(() => createElement(App, { services: phoneServices }));
