import { createNativeServices } from '@app/mobile/src/adapters/createNativeServices';
import { createXhrTransport } from '@app/mobile/src/adapters/xhrTransport';
import { systemClock } from '@app/mobile/src/services/systemClock';
import Constants from 'expo-constants';
import { registerAppWithFakeStore } from '../fakes/store/registerAppWithFakeStore';

const DEV_SERVER_PORT = 3000;

// The dev server runs on the computer that serves the bundle; `localhost` would be the phone.
const devHostName = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const sendHttpRequest = createXhrTransport(`http://${devHostName}:${DEV_SERVER_PORT}`, systemClock);

registerAppWithFakeStore({ ...createNativeServices(), sendHttpRequest });
