import { once } from 'node:events';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate as generateCertificate } from 'selfsigned';
import { expect, onTestFinished } from 'vitest';
import { signIn } from './support/apiClient.ts';
import { runEntryPoint } from './support/entryPoint.ts';
import { generateCredentials } from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { startProductionProcess } from './support/serverProcess.ts';

test.for([{}, { TRUST_PROXY: 'false' }, { TRUST_PROXY: '' }])(
  'the production entry exits without TLS, given %o',
  (environment, { server }) => {
    const result = runEntryPoint(['src/main.ts'], {
      DATABASE_URL: server.runtime.databaseUrl,
      ...environment,
    });
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('TLS_CERT_FILE') });
  },
);

test('the production entry serves HTTPS with the configured certificate', async ({ server }) => {
  const directory = await mkdtempDisposable(join(tmpdir(), 'wufud-tls-'));
  onTestFinished(directory.remove);
  const certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }]);
  const tlsFiles = {
    TLS_CERT_FILE: join(directory.path, 'cert.pem'),
    TLS_KEY_FILE: join(directory.path, 'key.pem'),
  };
  await writeFile(tlsFiles.TLS_CERT_FILE, certificate.cert);
  await writeFile(tlsFiles.TLS_KEY_FILE, certificate.private);
  const { port } = await startProductionProcess({
    DATABASE_URL: server.runtime.databaseUrl,
    ...tlsFiles,
  });

  const request = https.get({
    host: '127.0.0.1',
    servername: 'localhost',
    port,
    path: '/health',
    ca: certificate.cert,
  });
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
});

test('create-admin creates an admin who needs no password change', async ({ server }) => {
  const credentials = generateCredentials();
  runEntryPoint(['src/cli/createAdmin.ts', '--email', credentials.email, '--name', 'First Admin'], {
    DATABASE_URL: server.runtime.databaseUrl,
    ADMIN_PASSWORD: credentials.password,
  });
  expect((await signIn(server.url, credentials)).staff).toMatchObject({
    role: 'admin',
    mustChangePassword: false,
  });
});
