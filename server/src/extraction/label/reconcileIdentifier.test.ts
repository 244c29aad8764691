import { layOutText } from '../../../test/support/layOutText';
import { reconcileIdentifier } from './reconcileIdentifier';

/** The first line of `text` is the candidate, and its third character has `confidence`. */
function reconcileFirstLine(text, confidence) {
  const lines = layOutText(text);
  lines[0].characterConfidences[2] = confidence;
  return reconcileIdentifier({ value: lines[0].text, confidence: 0.9 }, lines)?.value;
}

it('omits an identifier with one doubtful character', () => {
  expect(reconcileFirstLine('HDB245', 0.4)).toBeUndefined();
});

it('takes a doubtful character from a clearer copy', () => {
  expect(reconcileFirstLine('HDB245\nHD8245/01', 0.4)).toBe('HD8245');
});

it('completes a truncated identifier from its copy', () => {
  expect(reconcileFirstLine('K44719\nK4471928', 0.9)).toBe('K4471928');
});
