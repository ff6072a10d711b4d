import type { Unrar } from 'node-unrar-js/esm/js/unrar.js';

import { createLock } from '@/src/shared/slots';

import { checkReadable } from '../archive/guards';
import type { AssetLoader, ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { RarEntry } from './entry';
import { rar4Preamble } from './rar4';
import { rar5Preamble } from './rar5';
import { takeUnrar } from './unrarModule';
import { UnrarPass } from './UnrarPass';

/** The last bytes unpacked from cut data are noise. One match is at most about 4 KB long. */
const CUT_MARGIN = 16 * 1024;
/** Room for the code tables, and for data that grew when it was packed. */
const CUT_ALLOWANCE = 8 * 1024;

/** Unpacks one archive's compressed entries, one at a time. */
export class Unpacker {
  /** The compressed entries in order, without the links that share another's data. */
  private readonly stream: RarEntry[] = [];
  private readonly places = new Map<number, number>();
  private unrar?: Unrar;
  private pass?: { decoder: UnrarPass; next: number };
  private readonly alone = createLock();

  constructor(
    private readonly source: ByteSource,
    entries: readonly RarEntry[],
    private readonly loadAsset: AssetLoader,
  ) {
    for (const entry of entries) {
      if (entry.method === 'stored' || this.places.has(entry.headerOffset)) continue;
      this.places.set(entry.headerOffset, this.stream.push(entry) - 1);
    }
  }

  get solid(): boolean {
    return this.stream.some((entry, place) => entry.solid && place > 0);
  }

  async whole(entry: RarEntry): Promise<Uint8Array> {
    const { bytes, sound } = await this.inTurn(async () => {
      const target = this.places.get(entry.headerOffset) ?? 0;
      let first = target;
      while (first > 0 && this.stream[first]?.solid && first !== this.pass?.next) first--;
      const resumed = this.stream[first]?.solid && first === this.pass?.next ? this.pass : undefined;
      const pass = resumed ?? (await this.newPass(entry));
      for (const earlier of this.stream.slice(first, target)) {
        pass.decoder.unpack(await this.block(earlier, earlier.packedSize), 0);
      }
      pass.next = target + 1;
      return pass.decoder.unpack(await this.block(entry, entry.packedSize), entry.size);
    });
    if (!sound || bytes.length !== entry.size) throw new EngineError('bad-page', 'The entry is damaged');
    return bytes;
  }

  async start(entry: RarEntry, length: number): Promise<Uint8Array> {
    const keep = length + CUT_MARGIN;
    if (this.solid || keep + CUT_ALLOWANCE >= entry.packedSize) return this.whole(entry);
    const { bytes } = await this.inTurn(async () => {
      const { decoder } = await this.newPass(entry);
      return decoder.unpack(await this.block(entry, keep + CUT_ALLOWANCE), keep);
    });
    return bytes.length === keep ? bytes.subarray(0, length) : this.whole(entry);
  }

  /** Lets go of the module, and with it of a heap as large as the archive's dictionary. */
  release(): void {
    this.unrar = this.pass = undefined;
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.alone(() =>
      work().catch((error: unknown) => {
        // After a failure part-way, the module's state is unknown.
        this.release();
        throw error;
      }),
    );
  }

  private async newPass(entry: RarEntry) {
    this.pass?.decoder.end();
    this.pass = undefined;
    this.unrar ??= await takeUnrar(this.loadAsset);
    const preamble = entry.method === 'rar4' ? rar4Preamble() : rar5Preamble();
    return (this.pass = { decoder: new UnrarPass(this.unrar, preamble), next: -1 });
  }

  private block(entry: RarEntry, dataLength: number): Promise<Uint8Array> {
    checkReadable(entry);
    if (dataLength > LIMITS.pageBytes) throw new EngineError('page-too-large');
    return this.source.read(entry.headerOffset, entry.dataOffset - entry.headerOffset + dataLength);
  }
}
