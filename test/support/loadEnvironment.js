import { existsSync } from 'node:fs';

// Imported by each test runner's configuration, so that tests find DATABASE_URL in `.env` too.
const environmentFile = new URL('../../.env', import.meta.url);
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
