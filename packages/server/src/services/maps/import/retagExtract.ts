// Copies an .osm.pbf file with the tags of its roads and barriers changed.

import { writeFile } from 'node:fs/promises';
import Pbf from 'pbf';
import type { Tags } from '../../places/extract/readFeatures';
import {
  encodeBlock,
  fieldValues,
  mapField,
  message,
  packNumbers,
  readBlocks,
  unpackNumbers,
} from './pbf';

const BLOCK = { words: 1, groups: 2 };
const WORDS = { word: 1 };
const GROUP = { denseNodes: 2, ways: 3 };
const WAY = { keys: 2, values: 3 };
const DENSE_NODES = { tags: 10 };
const END_OF_NODE = 0;
const RETAGGED_KEYS = ['highway', 'barrier'];

/** Gives the tags that it was handed, if it changes none. */
export type Retag = (tags: Tags) => Tags;

/** Each tag as two positions in its block's list of words. */
type TagIds = [key: number, value: number][];
type RetagIds = (ids: TagIds) => TagIds;

function retagWay(way: Uint8Array, retag: RetagIds): Uint8Array {
  const keys: number[] = [];
  const values: number[] = [];
  new Pbf(way).readFields((field, _, reader) => {
    if (field === WAY.keys) reader.readPackedVarint(keys);
    if (field === WAY.values) reader.readPackedVarint(values);
  }, null);
  const before: TagIds = keys.map((key, index) => [key, values[index] ?? 0]);
  const after = retag(before);
  if (after === before) return way;
  const withKeys = mapField(way, WAY.keys, () =>
    packNumbers(after.map(([key]) => key))
  );
  return mapField(withKeys, WAY.values, () =>
    packNumbers(after.map(([, value]) => value))
  );
}

/** The tags of all a block's nodes are one list. */
function retagNodes(packed: Uint8Array, retag: RetagIds): Uint8Array {
  const numbers = unpackNumbers(packed).values();
  const retagged: number[] = [];
  let isChanged = false;
  let before: TagIds = [];
  for (const key of numbers) {
    if (key !== END_OF_NODE) {
      before.push([key, numbers.next().value ?? 0]);
      continue;
    }
    if (before.length > 0) {
      const after = retag(before);
      isChanged ||= after !== before;
      retagged.push(...after.flat());
      before = [];
    }
    retagged.push(END_OF_NODE);
  }
  return isChanged ? packNumbers(retagged) : packed;
}

function retagBlock(block: Uint8Array, retag: Retag): Uint8Array {
  const words = fieldValues(block, BLOCK.words)
    .flatMap(list => fieldValues(list, WORDS.word))
    .map(word => Buffer.from(word).toString());
  const wordIds = new Map(words.map((word, id) => [word, id]));

  function idOf(word: string): number {
    const id = wordIds.get(word) ?? words.push(word) - 1;
    wordIds.set(word, id);
    return id;
  }

  const retaggedKeys = RETAGGED_KEYS.flatMap(key => wordIds.get(key) ?? []);
  if (retaggedKeys.length === 0) return block;

  function retagIds(ids: TagIds): TagIds {
    if (!ids.some(([key]) => retaggedKeys.includes(key))) return ids;
    const before: Tags = {};
    for (const [key, value] of ids) before[words[key] ?? ''] = words[value];
    const after = retag(before);
    if (after === before) return ids;
    return Object.entries(after).map(([key, value = '']) => [
      idOf(key),
      idOf(value),
    ]);
  }

  const retagged = mapField(block, BLOCK.groups, group => {
    const withWays = mapField(group, GROUP.ways, way =>
      retagWay(way, retagIds)
    );
    return mapField(withWays, GROUP.denseNodes, nodes =>
      mapField(nodes, DENSE_NODES.tags, tags => retagNodes(tags, retagIds))
    );
  });
  if (retagged === block) return block;
  return mapField(retagged, BLOCK.words, () =>
    message(pbf =>
      words.forEach(word => pbf.writeStringField(WORDS.word, word))
    )
  );
}

export function retagExtract(
  source: string,
  target: string,
  retag: Retag
): Promise<void> {
  async function* retaggedBlocks(): AsyncGenerator<Buffer> {
    for await (const { type, content, stored } of readBlocks(source)) {
      const after = type === 'OSMData' ? retagBlock(content, retag) : content;
      yield after === content ? stored : encodeBlock({ type, content: after });
    }
  }
  return writeFile(target, retaggedBlocks());
}
