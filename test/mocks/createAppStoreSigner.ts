import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {SignJWT} from 'jose';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: {subject: string; privateKey: any},
) {
  const {publicKey, privateKey} = await crypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return {subject, privateKey, bytes: Buffer.from(certificate.rawData)};
}

/** Generates a certificate chain with the structure of Apple's, and signs transactions with its leaf. */
export async function createAppStoreSigner() {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const root = await issueCertificate('CN=Test Root', [authority]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authority, new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_MARKER_OID, false, ASN1_NULL)],
    intermediate,
  );
  const chain = [leaf, intermediate, root].map(({bytes}) =>
    bytes.toString('base64'),
  );
  return {
    rootCertificate: root.bytes,
    chain,
    signTransaction: (payload: Record<string, unknown>, x5c = chain) =>
      new SignJWT(payload)
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
