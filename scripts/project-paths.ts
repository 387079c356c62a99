import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo');

/** The project uses no Expo account or hosted service, so the CLI needs no network. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};
