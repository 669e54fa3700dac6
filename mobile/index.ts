import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phoneServices } from '@/device/expo/phoneServices';
import { sweepSharedCopies } from '@/device/expo/share';
import { App } from './App';

sweepSharedCopies();
registerRootComponent(() => createElement(App, { services: phoneServices }));
