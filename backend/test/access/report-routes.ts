/** A child process that starts the app and sends its parent every route of its Express router. */
import { Configuration } from '../../src/configuration';
import { createApp } from '../../src/create-app';
import { runProgram } from '../../src/run-program';

function listRoutes({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : listRoutes(handle),
  );
}

runProgram(async () => {
  const app = await (await createApp(new Configuration(process.env))).init();
  const routes = listRoutes(app.getHttpAdapter().getInstance().router);
  await app.close();
  process.send([...new Set(routes)], () => process.exit());
});
