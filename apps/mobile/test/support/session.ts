import type { Services } from '../../src/native';
import { SessionManager, trackConnectivity, type Feature } from '../../src/session';

const managers: SessionManager[] = [];

afterEach(() => {
  for (const manager of managers.splice(0)) manager.getSession()?.close();
});

/** Launches the app's state without its screens. A second call on the same services is a relaunch. */
export async function launchSession(services: Services, features: Feature[] = []) {
  trackConnectivity(services.networkMonitor);
  const manager = await SessionManager.open(services, features);
  managers.push(manager);
  return { manager, session: manager.getSession()! };
}
