import { startApi } from './start-api';

await startApi();
