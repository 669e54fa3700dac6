import type { DeviceGuard } from '@/device/types';

export const guard = {} as DeviceGuard;
