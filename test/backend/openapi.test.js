import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createOpenApiDocument, OPENAPI_FILE } from '../../dev/openapi/document.js';

test('docs/openapi.json matches the routes; `npm run openapi` regenerates it', async () => {
  const expected = JSON.parse(JSON.stringify(await createOpenApiDocument()));
  assert.deepEqual(JSON.parse(await readFile(OPENAPI_FILE)), expected);
});
