import { createApp } from '../../server/src/app';

/** Returns every route of the app, such as "GET /v1/spots/:spotId". */
export function listAppRoutes(server) {
  return createApp(server)
    .router.stack.flatMap(layer => layer.handle.stack ?? [layer])
    .filter(layer => layer.route)
    .flatMap(({ route }) =>
      route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`),
    );
}
