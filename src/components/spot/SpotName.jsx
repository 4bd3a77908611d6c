import { ThemedText } from '../common/ThemedText';

/** About the number of Japanese characters that fit on one line of a card or a row. */
const MAX_SINGLE_LINE_LENGTH = 14;

/** Japanese text wraps in the middle of a word, so a long name breaks before its branch instead. */
export function SpotName({ name, ...textProps }) {
  return (
    <ThemedText {...textProps}>
      {name.length > MAX_SINGLE_LINE_LENGTH
        ? name.replace(/ (?=\S+店$)/, '\n')
        : name}
    </ThemedText>
  );
}
