import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { PhoneRequests } from '../../src/realtime/phone-requests';

/** Asked of Express itself, so that a route added outside Nest is found too. */
export const routesOf = server =>
  server.running.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) =>
      Object.keys(route?.methods ?? {}).map(
        method => `${method.toUpperCase()} ${route.path}`,
      ),
    )
    // Nest mounts the request logger as a route that takes every method, and answers none.
    .filter(route => !/ \/(\$|\{?\*.*)?$/.test(route));

export const requestsOf = server => server.get(PhoneRequests).eventNames;

/** What a server can emit is known only to the type that it emits through. */
export function serverEvents() {
  const file = fileURLToPath(
    new URL('../../../contract/src/events.ts', import.meta.url),
  );
  const program = ts.createProgram([file], { noLib: true, types: [] });
  const checker = program.getTypeChecker();
  const events = checker.tryGetMemberInModuleExports(
    'ServerEvents',
    checker.getSymbolAtLocation(program.getSourceFile(file)),
  );
  return checker
    .getDeclaredTypeOfSymbol(events)
    .getProperties()
    .map(({ name }) => name);
}
