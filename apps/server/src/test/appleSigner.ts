import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { type JWTPayload, SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

/** The library requires these extensions, which mark Apple's own certificates. */
const APPLE_INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const APPLE_LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface Identity {
  readonly name: string;
  readonly publicKey: KeyObject;
  readonly privateKey: KeyObject;
}

function createIdentity(name: string): Identity {
  return { name, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]) {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

/** Signs payloads as the App Store does, under a new self-made root certificate. */
export function createAppleSigner() {
  const root = createIdentity('Root');
  const intermediate = createIdentity('Intermediate');
  const leaf = createIdentity('Leaf');
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [APPLE_LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, APPLE_INTERMEDIATE_EXTENSION]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
