import { X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const DER_NULL = Uint8Array.of(5, 0);

async function issue({ name, issuer, isCa, mark, notAfter = new Date('2035-01-01') }) {
  const curve = { name: 'ECDSA', namedCurve: isCa ? 'P-384' : 'P-256' };
  const keys = await crypto.subtle.generateKey(curve, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2025-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(mark ? [new Extension(mark, false, DER_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

/** A root, an intermediate and a signer shaped like Apple's, with whatever flaws a test asks for. */
export async function makeAuthority(flaws = {}) {
  const root = await issue({ name: 'Root', isCa: true });
  const intermediate = await issue({
    name: 'Intermediate',
    issuer: root,
    isCa: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const signer = await issue({
    name: 'Signer',
    issuer: intermediate,
    isCa: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...flaws.signer,
  });
  const x5c = [signer, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    root: new X509Certificate(root.certificate.toString('pem')),
    intermediate,
    sign: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(signer.keys.privateKey),
  };
}
