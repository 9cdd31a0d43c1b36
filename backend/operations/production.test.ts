import { SMALL_CATALOGUE } from '../library/testing/smallCatalogue';
import { createStorage } from '../testing/storage';
import { startTestServer, TestServer } from '../testing/testServer';

const PUBLIC_URL = 'https://praxis.example';

test('production refuses to start without mail and TLS', async () => {
  const storage = await createStorage();
  await expect(new TestServer(storage, { PUBLIC_URL }).start()).rejects.toThrow(
    /SMTP_URL[^]*TLS_CERT_FILE/,
  );
  await storage.remove();
});

test('production names a certificate that it cannot use', async () => {
  const storage = await createStorage();
  const env = { PUBLIC_URL, TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename };
  await expect(new TestServer(storage, env).start()).rejects.toThrow(/PEM certificate/);
  await storage.remove();
});

test('production sends HSTS and a strict policy, and takes no demo code', async () => {
  // The test server's own mailer stands in, so this address is never called.
  const server = await startTestServer(
    { PUBLIC_URL, SMTP_URL: 'smtp://127.0.0.1', TRUSTED_PROXIES: '127.0.0.1' },
    SMALL_CATALOGUE,
  );
  try {
    const { body, headers } = await server.anonymous.call('GET', '/health');
    expect(body.status).toBe('ok');
    expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'none';script-src 'self';",
    );
    expect(
      (
        await server.anonymous.call('POST', '/auth/therapist/verify', {
          email: 'a@praxis.example',
          code: '123456',
        })
      ).status,
    ).toBe(400);
  } finally {
    await server.close();
  }
});
