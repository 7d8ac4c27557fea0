import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

/** Apple's verifier requires these extensions on the intermediate and the leaf certificate. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generatePemKeys(type) {
  return generateKeyPairSync(type, {
    ...(type === 'ec' ? { namedCurve: 'P-256' } : { modulusLength: 2048 }),
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function encodeJson(value, encoding = 'base64url') {
  return Buffer.from(JSON.stringify(value)).toString(encoding);
}

export function signToken(header, payload, privateKey) {
  const content = `${encodeJson(header)}.${encodeJson(payload)}`;
  const signature = sign('sha256', Buffer.from(content), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${content}.${signature.toString('base64url')}`;
}

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generatePemKeys('ec');
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a root, an intermediate and a leaf certificate in the form that the App Store uses. */
export function createCertificateChain() {
  const root = issueCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [AUTHORITY_EXTENSION, { extname: INTERMEDIATE_OID, extn: '0500' }],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [{ extname: LEAF_OID, extn: '0500' }], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) => signToken({ alg: 'ES256', x5c }, payload, leaf.privateKey),
  };
}
