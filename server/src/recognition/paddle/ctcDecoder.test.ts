import { createCtcDecoder } from './ctcDecoder';

const ALPHABET = ['', 'A', 'B', '：', '口', ' '];

/** Each step maps characters to probabilities. */
function decodeSteps(...steps) {
  const matrix = steps.flatMap(step => ALPHABET.map(character => step[character] ?? 0));
  return createCtcDecoder(ALPHABET)(Float32Array.from(matrix)).text;
}

it('collapses a repeated class unless a blank separates it', () => {
  expect(decodeSteps({ A: 1 }, { A: 1 }, { '': 1 }, { A: 1 })).toBe('AA');
});

it('restores an improbable space only in a wide gap', () => {
  const faintSpace = { '': 0.9, ' ': 0.1 };

  const text = decodeSteps({ A: 1 }, { B: 0.9, ' ': 0.1 }, faintSpace, { A: 1 }, { B: 1 });

  expect(text).toBe('AB AB');
});

it('maps full-width punctuation to ASCII', () => {
  expect(decodeSteps({ A: 1 }, { '：': 1 })).toBe('A:');
});

it('drops characters of other scripts', () => {
  expect(decodeSteps({ 口: 0.95, B: 0.05 }, { A: 1 })).toBe('A');
});
