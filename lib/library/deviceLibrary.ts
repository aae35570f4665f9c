import { deviceDisk } from '@/lib/files/deviceDisk';
import { deviceValues } from '@/lib/storage/deviceValues';
import { createLibrary, type Library } from './library';

export const createDeviceLibrary = (): Library => createLibrary(deviceValues(), deviceDisk());
