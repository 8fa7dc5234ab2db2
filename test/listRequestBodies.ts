import type { FakeServer } from "./FakeServer";

/** Lists the bodies that `server` has received for `route`, such as "POST /invites". */
export function listRequestBodies(server: FakeServer, route: string) {
  return server.requests.filter((request) => request.route === route).map(({ body }) => body);
}
