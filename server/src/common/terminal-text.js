// Characters that move the cursor, start an escape sequence, or reorder the text around them.
const UNSAFE_CHARACTERS = /[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;
const SHORT_ESCAPES = { '\n': '\\n', '\r': '\\r', '\t': '\\t' };

/** Replaces each character that a terminal would interpret with its JavaScript escape, such as `\u001b`. */
export function escapeTerminalText(text) {
  return text.replace(
    UNSAFE_CHARACTERS,
    character =>
      SHORT_ESCAPES[character] ??
      `\\u${character.codePointAt(0).toString(16).padStart(4, '0')}`,
  );
}
