import { unavailableBilling } from './unavailableBilling.js';

export function createDeviceBilling() {
  return unavailableBilling;
}
