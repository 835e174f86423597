import { describe, expect, it } from 'vitest';
import { openSignedByApple } from './apple-signature';
import { makeAuthority } from './testing/certificates';

const PAYLOAD = { signedDate: Date.parse('2025-06-01'), productId: 'homeport.monthly' };
const UNTRUSTED = "The certificates are not the App Store's";

async function openWith(flaws) {
  const { sign, root } = await makeAuthority(flaws);
  return openSignedByApple(await sign(PAYLOAD), root);
}

describe('openSignedByApple', () => {
  it('opens what a sound chain has signed', async () => {
    expect(await openWith({})).toEqual(PAYLOAD);
  });

  it('opens what was signed before its certificate expired', async () => {
    expect(await openWith({ signer: { notAfter: new Date('2025-06-02') } })).toEqual(PAYLOAD);
  });

  it.each([
    ['a signer that had expired', { signer: { notAfter: new Date('2025-05-31') } }],
    ["a developer's certificate as the signer", { signer: { mark: '1.2.840.113635.100.6.1.2' } }],
    ['an intermediate made for something else', { intermediate: { mark: undefined } }],
    ['an intermediate that may not issue', { intermediate: { isCa: false } }],
  ])('refuses %s', async (_, flaws) => {
    await expect(openWith(flaws)).rejects.toThrow(UNTRUSTED);
  });

  it('refuses a signer that the intermediate did not issue', async () => {
    const { intermediate: lookalike } = await makeAuthority();

    await expect(openWith({ signer: { issuer: lookalike } })).rejects.toThrow(UNTRUSTED);
  });

  it('refuses a chain that brings its own root', async () => {
    const [apple, stranger] = [await makeAuthority(), await makeAuthority()];

    const opening = openSignedByApple(await stranger.sign(PAYLOAD), apple.root);

    await expect(opening).rejects.toThrow(UNTRUSTED);
  });

  it('refuses a payload that was changed after signing', async () => {
    const { sign, root } = await makeAuthority();
    const [header, , signature] = (await sign(PAYLOAD)).split('.');
    const [, changed] = (await sign({ ...PAYLOAD, productId: 'homeport.yearly' })).split('.');

    const opening = openSignedByApple([header, changed, signature].join('.'), root);

    await expect(opening).rejects.toThrow('signature verification failed');
  });
});
