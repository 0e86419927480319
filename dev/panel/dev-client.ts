import type { DevRoutes } from '../backend/dev-api';
import { DEV_SERVER_URL } from '../browser/browser-services';

type BodyArguments<Route extends keyof DevRoutes> = DevRoutes[Route] extends { body: infer Body } ? [body: Body] : [];

/** Uses the browser's own fetch, so the panel still works in airplane mode. */
export async function callDevRoute<Route extends keyof DevRoutes>(
  route: Route,
  ...[body]: BodyArguments<Route>
): Promise<DevRoutes[Route]['response']> {
  const [method, path] = route.split(' ');
  const content = body ? { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) } : {};
  const response = await fetch(DEV_SERVER_URL + path, { method, ...content });
  if (!response.ok) throw new Error(`${route} returned status ${response.status}`);
  return response.json();
}
