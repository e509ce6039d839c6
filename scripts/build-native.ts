// Writes Hermes bundles for both phones to dist-native/. It needs neither platform's SDK.
import { runExpo } from './expo-cli';

// Hermes's compiler is not shipped for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist-native', ...bytecode]);
