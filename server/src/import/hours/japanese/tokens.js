import { normalizeText } from './normalize-text.js';
import { COMPOSITE_TYPES, TYPE_GROUPS, VOCABULARY } from './vocabulary.js';

const MATCHERS = Object.entries(VOCABULARY).map(([type, pattern]) => ({
  type,
  pattern: new RegExp(pattern, 'uy'),
}));

const PRIVATE_USE_START = 0xe000;
/** One character for each type, so that a regular expression can match a token sequence. */
const SYMBOLS = new Map(
  [...Object.keys(VOCABULARY), ...COMPOSITE_TYPES].map((type, index) => [
    type,
    String.fromCharCode(PRIVATE_USE_START + index),
  ]),
);

/** Splits `sourceText` into `{type, text}` tokens. Unrecognized text has the type `word`. */
export function tokenizeText(sourceText) {
  const text = normalizeText(sourceText);
  const tokens = [];
  let index = 0;
  while (index < text.length) {
    const { type, pattern } = MATCHERS.find(matcher => {
      matcher.pattern.lastIndex = index;
      return matcher.pattern.test(text);
    });
    tokens.push({ type, text: text.slice(index, pattern.lastIndex) });
    index = pattern.lastIndex;
  }
  return tokens;
}

/** Compiles a regular expression whose atoms are token types or groups: `days comma? closed`. */
export function compilePattern(source) {
  const expression = source.replace(/[a-z]+/gi, name => {
    const types = TYPE_GROUPS[name] ?? [name];
    if (!types.every(type => SYMBOLS.has(type))) {
      throw new Error(`Unknown token type "${name}" in pattern "${source}"`);
    }
    return `[${types.map(type => SYMBOLS.get(type)).join('')}]`;
  });
  return new RegExp(expression.replace(/\s/g, ''), 'g');
}

function encodeTokens(tokens) {
  return tokens.map(({ type }) => SYMBOLS.get(type)).join('');
}

export function matchesPattern(tokens, pattern) {
  return encodeTokens(tokens).search(pattern) >= 0;
}

/** Lists the token sequences that match `pattern`. */
export function findMatches(tokens, pattern) {
  return [...encodeTokens(tokens).matchAll(pattern)].map(match =>
    tokens.slice(match.index, match.index + match[0].length),
  );
}

/** Replaces each match of `pattern` with the tokens that `replace(match, index)` returns. */
export function replaceMatches(tokens, pattern, replace) {
  const result = [];
  let endIndex = 0;
  for (const match of encodeTokens(tokens).matchAll(pattern)) {
    result.push(...tokens.slice(endIndex, match.index));
    endIndex = match.index + match[0].length;
    result.push(...replace(tokens.slice(match.index, endIndex), match.index));
  }
  return [...result, ...tokens.slice(endIndex)];
}

/** Creates a step that applies `[pattern source, replace]` pairs in order. */
export function createRewriteStep(rewrites) {
  const compiledRewrites = rewrites.map(([source, replace]) => [
    compilePattern(source),
    replace,
  ]);
  return tokens =>
    compiledRewrites.reduce(
      (result, [pattern, replace]) => replaceMatches(result, pattern, replace),
      tokens,
    );
}

export function filterByType(tokens, ...types) {
  return tokens.filter(({ type }) => types.includes(type));
}

export function hasType(tokens, ...types) {
  return tokens.some(({ type }) => types.includes(type));
}
