import { startPreviewServer } from './preview-server.mjs';

/** Workers load the Playwright configuration after this has run, and read PREVIEW_URL there. */
export default async function startServer() {
  const { baseURL, stopServer } = await startPreviewServer();
  process.env.PREVIEW_URL = baseURL;
  return stopServer;
}
