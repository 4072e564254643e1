export type * from './contracts/audio';
export type * from './contracts/media';
export type * from './contracts/network';
export type * from './contracts/storage';
export type * from './contracts/system';
export { DeviceServicesContext, useDeviceServices, type DeviceServices } from './DeviceServices';
