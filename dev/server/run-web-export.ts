import { DEV_PROJECT_DIRECTORY, exportWebBuild, WEB_OUTPUT_DIRECTORY } from './web-build';

await exportWebBuild(DEV_PROJECT_DIRECTORY, WEB_OUTPUT_DIRECTORY);
