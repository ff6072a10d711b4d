import type { Access } from '../appProcess';
import { device } from '../device';

/** The process that these stand-ins were loaded for. */
export const owner = device.process;

function access(kind: Access['kind'], call: string, uri: string): Access {
  const target = /^(file|content):\/\//.test(uri) ? device.locate(uri).path : uri;
  return { store: 'files', kind, call, target };
}

export function syncCall<Result>(kind: Access['kind'], call: string, uri: string, work: () => Result) {
  return owner.sync(access(kind, call, uri), work);
}

export async function asyncCall<Result>(kind: Access['kind'], call: string, uri: string, work: () => Result) {
  return owner.queued(access(kind, call, uri), work);
}

/** A call that has a thread to itself. */
export async function threadCall<Result>(
  kind: Access['kind'],
  call: string,
  uri: string,
  work: () => Result,
) {
  return owner.async(access(kind, call, uri), work);
}
