import { registerRootComponent } from 'expo';
import { App } from './App';
import type { AppServices } from './services/appServices';

/** Starts the app. Each entry point passes its own services. */
export function registerApp(services: AppServices): void {
  registerRootComponent(() => <App services={services} />);
}
