import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

export { expect };

/** Every test also fails on a console error, a warning or an outside request. */
export const test = base.extend<{ app: AppDriver; modelPaths }>({
  // A test that sets it runs on the real engines with those files.
  modelPaths: [undefined, { option: true }],
  app: async ({ page, modelPaths }, runTest, testInfo) => {
    const app = new AppDriver(
      page,
      modelPaths ? 'real' : testInfo.project.name,
    );
    await app.startServers(modelPaths);
    const requestedUrls = [];
    page.on('request', request => requestedUrls.push(request.url()));
    page.on('websocket', socket => requestedUrls.push(socket.url()));

    await runTest(app);

    const consoleProblems = [...app.consoleProblems];
    await app.stopServers();
    const ownHost = new URL(app.server.url).host;
    expect(
      requestedUrls.filter(
        url => /^(http|ws)/.test(url) && new URL(url).host !== ownHost,
      ),
    ).toEqual([]);
    expect(consoleProblems).toEqual([]);
  },
});
