import { API_PORT, APP_PORT } from './settings';
import { startApi } from './start-api';
import { serveWebBuild, WEB_OUTPUT_DIRECTORY } from './web-build';

await startApi();
await serveWebBuild(WEB_OUTPUT_DIRECTORY, APP_PORT, API_PORT);
console.log(`Browser:     http://localhost:${APP_PORT}`);
