const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAMES = 6;
/** Parsers quote what they choke on, and the system names the file that it could not read. */
const BORROWED_TEXT = /(?<!\w)["'“‘`].*["'”’`]|\b(?:file|content):.*|(?<![\w/])\/\w.*/gs;
const FRAME = /^\s+at .*:\d+\)?$/;

/** An error as lines for the log, without the names or text of books and notes. */
export function describeError(error: unknown): string {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error));
  const code = error instanceof Error && 'code' in error ? ` (${String(error.code)})` : '';
  const words = message.replace(BORROWED_TEXT, '…').slice(0, MAX_MESSAGE_LENGTH);
  const frames = stack.split('\n').filter((line) => FRAME.test(line));
  return [`${name}${code}: ${words}`, ...frames.slice(0, MAX_FRAMES)].join('\n');
}
