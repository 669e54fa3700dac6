import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { clipboard } from '@/device/expo/clipboard';
import { connectivity } from '@/device/expo/connectivity';
import { crypto } from '@/device/expo/crypto';
import { haptics } from '@/device/expo/haptics';
import type { Services } from '@/device/types';
import { App } from '../mobile/App';
import { documents } from './standIns/documents';
import { guard } from './standIns/guard';
import { privateFiles } from './standIns/privateFiles';
import { secrets } from './standIns/secrets';
import { share } from './standIns/share';
import { storage } from './standIns/storage';

const services: Services = {
  // Expo's own modules, which work in a browser too.
  clipboard,
  connectivity,
  crypto,
  haptics,
  // Stand-ins for what a browser lacks.
  documents,
  guard,
  privateFiles,
  secrets,
  share,
  storage,
};

registerRootComponent(() => createElement(App, { services }));
