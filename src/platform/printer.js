import { NativeModules } from 'react-native';

// `printBytes` comes from patches/. The package's JavaScript wrapper prints only formatted text.
const { RNBLEPrinter } = NativeModules;

// Android reports an empty list of paired devices through the error callback.
const NO_DEVICES_MESSAGE = 'No Device Found';

const callNativeMethod = methodName =>
  new Promise((resolve, reject) => {
    RNBLEPrinter[methodName](resolve, message => reject(new Error(message)));
  });

const listDevices = async () => {
  try {
    return await callNativeMethod('getDeviceList');
  } catch (error) {
    if (error.message === NO_DEVICES_MESSAGE) {
      return [];
    }
    throw error;
  }
};

const encodeBase64 = bytes =>
  globalThis.btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

export const printer = {
  /** Lists paired devices on Android, and the printers found by a 3-second scan on iOS. */
  async listPrinters() {
    await callNativeMethod('init');
    const devices = await listDevices();
    return devices.map(device => ({
      address: device.inner_mac_address,
      name: device.device_name || device.inner_mac_address,
    }));
  },

  async printBytes(address, bytes) {
    await RNBLEPrinter.printBytes(address, encodeBase64(bytes));
  },
};
