import type { DeviceCommandRequest, HomeLink } from './api';

/** A command for one device. */
export interface DeviceCommand extends Omit<DeviceCommandRequest, 'entityIds'> {
  entityId: string;
}

export type HubStatus = HomeLink['status'] | 'offline';
