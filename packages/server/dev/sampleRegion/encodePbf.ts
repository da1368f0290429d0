// Writes a drawing as an .osm.pbf file. The numbers are the field numbers of
// https://wiki.openstreetmap.org/wiki/PBF_Format.

import { encodeBlock, message } from '../../src/services/maps/import/pbf';
import type { Drawing, Tags } from './drawing';

const UNITS_PER_DEGREE = 1e7;

function deltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function degreeDeltas(degrees: number[]): number[] {
  return deltas(degrees.map(value => Math.round(value * UNITS_PER_DEGREE)));
}

export function encodePbf({ nodes, ways }: Drawing): Buffer {
  const wordsOf = (tags: Tags): string[] => Object.entries(tags).flat();
  const used = [...nodes, ...ways].flatMap(({ tags }) => wordsOf(tags));
  const words = ['', ...new Set(used)];
  const wordIds = new Map(words.map((word, id) => [word, id]));
  const wordId = (word: string): number => wordIds.get(word) ?? 0;

  const denseNodes = message(pbf => {
    pbf.writePackedSVarint(1, deltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, degreeDeltas(nodes.map(node => node.lat)));
    pbf.writePackedSVarint(9, degreeDeltas(nodes.map(node => node.lng)));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...wordsOf(tags).map(wordId), 0])
    );
  });
  const encodedWays = ways.map(({ id, tags, nodeIds }) =>
    message(pbf => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, Object.keys(tags).map(wordId));
      pbf.writePackedVarint(3, Object.values(tags).map(wordId));
      pbf.writePackedSVarint(8, deltas(nodeIds));
    })
  );

  const stringTable = message(pbf =>
    words.forEach(word => pbf.writeStringField(1, word))
  );
  function dataBlock(field: number, members: Uint8Array[]): Buffer {
    const group = message(pbf =>
      members.forEach(member => pbf.writeBytesField(field, member))
    );
    const block = message(pbf => {
      pbf.writeBytesField(1, stringTable);
      pbf.writeBytesField(2, group);
    });
    return encodeBlock({ type: 'OSMData', content: block });
  }

  const requiredFeatures = message(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    encodeBlock({ type: 'OSMHeader', content: requiredFeatures }),
    dataBlock(2, [denseNodes]),
    dataBlock(3, encodedWays),
  ]);
}
