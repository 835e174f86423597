import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

const MEMBER_TYPES = ['node', 'way', 'relation'];

/** Draws a small map, and saves it in OpenStreetMap's PBF format. */
export function createExtract() {
  const [nodes, ways, relations] = [[], [], []];
  // Real ids have outgrown 32 bits.
  let lastId = 2 ** 33;

  function add(list, element) {
    list.push({ id: ++lastId, ...element });
    return list.at(-1);
  }
  const node = (at, tags = {}) => add(nodes, { type: 'node', ...at, tags });

  /** The header, the nodes, the ways and the relations. */
  const blocks = () => [
    fileBlock('OSMHeader', (pbf) => pbf.writeVarintField(32, Date.parse('2026-04-14') / 1000)),
    dataBlock(1, nodes, writeNode),
    dataBlock(3, ways, writeWay),
    dataBlock(4, relations, writeRelation),
  ];

  return {
    node,
    way: (path, tags = {}) => add(ways, { type: 'way', refs: path.map((at) => node(at).id), tags }),
    relation: (members, tags) => add(relations, { members, tags }),
    blocks,
    bytes: () => Buffer.concat(blocks()),
  };
}

function writeNode(pbf, { id, lat, lon }) {
  pbf.writeSVarintField(1, id);
  pbf.writeSVarintField(8, Math.round(lat * 1e7));
  pbf.writeSVarintField(9, Math.round(lon * 1e7));
}

function writeWay(pbf, { id, refs }) {
  pbf.writeVarintField(1, id);
  pbf.writePackedSVarint(8, deltas(refs));
}

function writeRelation(pbf, { id, members }) {
  const blankRoles = members.map(() => 0);
  const types = members.map(({ type }) => MEMBER_TYPES.indexOf(type));
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(8, blankRoles);
  pbf.writePackedSVarint(9, deltas(members.map((member) => member.id)));
  pbf.writePackedVarint(10, types);
}

function deltas(ids) {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

function dataBlock(field, elements, write) {
  const strings = ['', ...new Set(elements.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const indexes = (texts) => texts.map((text) => strings.indexOf(text));
  const encoded = elements.map((element) =>
    message((pbf) => {
      write(pbf, element);
      pbf.writePackedVarint(2, indexes(Object.keys(element.tags)));
      pbf.writePackedVarint(3, indexes(Object.values(element.tags)));
    }),
  );
  const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const group = message((pbf) => encoded.forEach((bytes) => pbf.writeBytesField(field, bytes)));
  return fileBlock('OSMData', (pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

function fileBlock(type, write) {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(message(write))));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}
