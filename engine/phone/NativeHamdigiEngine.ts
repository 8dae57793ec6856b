import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** React Native's code generator reads this file. The messages that pass are listed in src/engine.cpp. */
export interface Spec extends TurboModule {
  open(onMessage: (name: string, fields: Object, bytes: Object) => void): number;
  send(handle: number, name: string, fields: Object, bytes: ArrayBuffer, byteOffset: number, byteLength: number): void;
  close(handle: number): void;
}

export default TurboModuleRegistry.get<Spec>('HamdigiEngine');
