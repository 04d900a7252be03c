import type { Device } from '../device/device';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
