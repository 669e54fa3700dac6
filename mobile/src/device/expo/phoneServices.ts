import type { Services } from '../types';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { crypto } from './crypto';
import { documents } from './documents';
import { guard } from './guard';
import { haptics } from './haptics';
import { privateFiles } from './privateFiles';
import { secrets } from './secrets';
import { share } from './share';
import { storage } from './storage';

export const phoneServices: Services = {
  storage,
  secrets,
  privateFiles,
  documents,
  share,
  clipboard,
  haptics,
  connectivity,
  crypto,
  guard,
};
