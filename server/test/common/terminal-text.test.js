import { describe, expect, it } from 'vitest';
import { escapeTerminalText } from '../../src/common/terminal-text.js';

describe('escapeTerminalText', () => {
  it.each([
    ['an escape sequence', '\u001b[2J', '\\u001b[2J'],
    ['an 8-bit control sequence introducer', '\u009b2J', '\\u009b2J'],
    ['a line break', 'a\r\nb', 'a\\r\\nb'],
    ['a line separator', 'a\u2028b', 'a\\u2028b'],
    ['a backspace', 'a\b', 'a\\u0008'],
    ['a bidirectional override', '\u202eabc', '\\u202eabc'],
    ['a bidirectional isolate', '\u2067abc', '\\u2067abc'],
  ])('makes %s visible', (_description, text, expectedText) => {
    expect(escapeTerminalText(text)).toBe(expectedText);
  });

  it('keeps Japanese text and joined emoji', () => {
    const text = '電源なし\u3000👩‍💻';
    expect(escapeTerminalText(text)).toBe(text);
  });
});
