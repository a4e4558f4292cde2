import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { md, pki } from 'node-forge';

import { DAY_MS } from '../../src/domain/time';
import type { FakeOdoo } from './fakeOdoo';

const LOOPBACK_ADDRESS = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;

function generateCertificate() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const name = [{ name: 'commonName', value: 'Fake Odoo' }];
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity = { notBefore: new Date(Date.now() - DAY_MS), notAfter: new Date(Date.now() + DAY_MS) };
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_ADDRESS }] },
  ]);
  certificate.sign(pki.privateKeyFromPem(privateKey), md.sha256.create());
  return { key: privateKey, cert: pki.certificateToPem(certificate) };
}

const tlsOptions = generateCertificate();

/** The self-signed certificate that a client of these servers must trust. */
export const LOOPBACK_CERTIFICATE = tlsOptions.cert;

async function forwardRequest(odoo: FakeOdoo, request: IncomingMessage, response: ServerResponse) {
  const outcome = await odoo.handleRequest({
    path: request.url ?? '/',
    headers: request.headers,
    body: await text(request),
  });
  if (outcome) response.writeHead(outcome.status, outcome.headers).end(outcome.body);
  else response.destroy();
}

/** Serves `odoo` on a free loopback port. */
export async function startHttpsServer(odoo: FakeOdoo) {
  const server = createServer(tlsOptions, (request, response) => {
    forwardRequest(odoo, request, response).catch((error) => response.writeHead(500).end(String(error)));
  });
  // An idle timeout could close a connection just as a slow test reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  // The address is a string only for a pipe, and null only before the server listens.
  const { port } = server.address() as AddressInfo;
  return {
    url: `https://${LOOPBACK_ADDRESS}:${port}`,
    closeServer: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
