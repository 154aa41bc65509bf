import { createNativeServices } from '@app/mobile/src/adapters/createNativeServices';
import { registerApp } from '@app/mobile/src/registerApp';

registerApp(createNativeServices());
