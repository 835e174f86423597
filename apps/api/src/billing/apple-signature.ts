import { X509Certificate, type KeyObject } from 'node:crypto';
import { Timestamp } from '@homeport/shared';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt } from 'jose';
import { z } from 'zod';

// Apple's root also stands behind every developer's certificate. Only the App Store's have these.
const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

const Certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
/** The chain names a root too, but only the one in the settings is trusted. */
const Chain = z.tuple([Certificate, Certificate, z.string()]);
const Dated = z.looseObject({ signedDate: Timestamp });

/** Gives the payload of a JWS that the App Store has signed, and throws on any other. */
export async function openSignedByApple(jws: string, root: X509Certificate): Promise<unknown> {
  const payload = Dated.parse(decodeJwt(jws));
  await compactVerify(jws, ({ x5c }) => trustedKey(x5c, root, payload.signedDate), {
    algorithms: ['ES256'],
  });
  return payload;
}

/** The certificates need to have been valid at signing only: a stored receipt outlives them. */
function trustedKey(chain: unknown, root: X509Certificate, signedTs: number): KeyObject {
  const [signer, intermediate] = Chain.parse(chain);
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(signer, intermediate) &&
    hasMark(intermediate, INTERMEDIATE_MARK) &&
    hasMark(signer, RECEIPT_SIGNER_MARK) &&
    [signer, intermediate, root].every((certificate) => isValidAt(certificate, signedTs));
  if (!isTrusted) throw new Error("The certificates are not the App Store's");
  return signer.publicKey;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasMark({ raw }: X509Certificate, extensionId: string): boolean {
  return new ParsedCertificate(raw.toString('base64')).getExtension(extensionId) !== null;
}

function isValidAt({ validFrom, validTo }: X509Certificate, ts: number): boolean {
  return Date.parse(validFrom) <= ts && ts <= Date.parse(validTo);
}
