import fc from 'fast-check';

/** Asserts a property on the same generated cases at every run. */
export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 });

export const anyText = fc.string({ unit: 'binary', maxLength: 60 });

export const anyDate = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

// The zeros of ASCII, Arabic, Devanagari, Bengali, Tamil, full-width and mathematical digits.
export const anyScript = fc
  .constantFrom(0x30, 0x660, 0x966, 0x9e6, 0xbe6, 0xff10, 0x1d7d8)
  .map((zero) => (text) => text.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit))));
