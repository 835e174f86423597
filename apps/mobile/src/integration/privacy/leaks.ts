/** Any coordinate in the sample town: as a decimal, or scaled to a whole number. */
const COORDINATE = /\b44\.2[5-9]\d|\b87\.[56]\d\d|\b(442[5-9]|87[56]\d)\d{3,5}\b(?!-)/;
const ENCODED_RUN = /[\w+/-]{8,}/g;
const HEX_RUN = /(?:[0-9a-f]{2}){4,}/gi;

/** The secrets, and the first coordinate, that can be read out of these texts and buffers. */
export function leaksIn(values, { secrets, spots }) {
  const texts = [...new Set(values.map((value) => latin1(value)))];
  const once = texts.flatMap(decodings);
  const readable = [...texts, ...once, ...once.flatMap(decodings)].join('\n');
  // Without its zero bytes, UTF-16 reads like any other text.
  const folded = fold(readable.replaceAll('\0', ''));
  const numbers = spots.flatMap(({ lat, lon }) => [lat, lon]);

  return [
    ...secrets.filter((secret) => folded.includes(fold(latin1(secret).replaceAll('\0', '')))),
    ...numbers.filter((number) => asDoubles(number).some((bytes) => readable.includes(bytes))),
    ...(readable.match(COORDINATE)?.slice(0, 1) ?? []),
  ];
}

function latin1(value, encoding) {
  return Buffer.from(value, encoding).toString('latin1');
}

/** Ignores case, and what stands between words in prose, codes and URLs. */
function fold(text) {
  return text.toLowerCase().replace(/%20|[ +-]/g, '');
}

/** Base64 may start anywhere in a run of letters, so each of its four alignments is tried. */
function decodings(text) {
  const base64Runs = text.match(ENCODED_RUN) ?? [];
  return [
    ...base64Runs.flatMap((run) => [0, 1, 2, 3].map((skip) => latin1(run.slice(skip), 'base64'))),
    ...(text.match(HEX_RUN) ?? []).map((run) => latin1(run, 'hex')),
  ];
}

function asDoubles(number) {
  return [number, Number(number.toFixed(6))].flatMap((value) => {
    const bytes = Buffer.from(Float64Array.of(value).buffer);
    return [latin1(bytes), latin1(bytes.reverse())];
  });
}
