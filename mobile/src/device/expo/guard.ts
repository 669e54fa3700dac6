import type { DeviceGuard } from '../types';

export const guard = {} as DeviceGuard;
