import { OperatorError } from '../common/operator-error.js';
import { escapeTerminalText } from '../common/terminal-text.js';

const MAX_MESSAGE_COUNT = 20;

/** Stops a command before it commits. Each message is one line and may quote a file's values. */
export class ImportError extends OperatorError {
  /** @param {string | string[]} messages */
  constructor(messages) {
    const allMessages = [messages].flat();
    const lines = allMessages
      .slice(0, MAX_MESSAGE_COUNT)
      .map(escapeTerminalText);
    if (allMessages.length > lines.length) {
      lines.push(`${allMessages.length - lines.length} more errors.`);
    }
    super([...lines, 'Nothing was written.'].join('\n'));
  }
}

export function assertNoErrors(messages) {
  if (messages.length > 0) {
    throw new ImportError(messages);
  }
}
