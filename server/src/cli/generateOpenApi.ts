import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from '../http/openApi.ts';
import { routes } from '../routes.ts';

const outputUrl = new URL('../../openapi.json', import.meta.url);
writeFileSync(outputUrl, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
