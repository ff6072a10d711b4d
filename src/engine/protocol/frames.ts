import type { Message } from './peer';

/**
 * A message as a string for the WebView bridge: its JSON, then a line break and its `base64` field.
 * Keeping that field out of the JSON spares Hermes from scanning every byte of a page.
 */
export function toFrame(message: Message): string {
  const body = 'body' in message ? message.body : null;
  if (typeof body !== 'object' || body === null || !('base64' in body)) return JSON.stringify(message);
  const { base64, ...rest } = body;
  return `${JSON.stringify({ ...message, body: rest })}\n${base64}`;
}

export function fromFrame(frame: string): Message {
  const end = frame.indexOf('\n');
  if (end < 0) return JSON.parse(frame);
  const message = JSON.parse(frame.slice(0, end));
  message.body.base64 = frame.slice(end + 1);
  return message;
}
