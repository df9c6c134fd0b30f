// Usage: npm run openapi. Writes docs/openapi.json from the server's routes.
import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument, OPENAPI_FILE } from './document.js';

await writeFile(OPENAPI_FILE, `${JSON.stringify(await createOpenApiDocument(), null, 2)}\n`);
