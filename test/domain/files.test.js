import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PDF, getDownscaledSize, getStoredFileName } from '#domain/rules/files.js';
import { sortByIds, moveItem } from '#domain/rules/gallery.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 4 });

test('an image shrinks to 2,000 px on its long side, and never grows or vanishes', () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  check(side, side, (width, height) => {
    const size = getDownscaledSize({ width, height }) ?? { width, height };
    assert.equal(Math.max(size.width, size.height), Math.min(2000, Math.max(width, height)));
    assert.ok(size.width >= 1 && size.width <= width && size.height >= 1 && size.height <= height);
  });
});

test('any name is kept in a form that a header and a disk can hold', () => {
  assert.equal(getStoredFileName('C:\\Scans\\护照.PDF', PDF), '护照.pdf');
  assert.equal(getStoredFileName('IMG_0042.HEIC', 'image/jpeg'), 'IMG_0042.jpg');
  check(fc.string({ unit: 'binary', maxLength: 300 }), (name) => {
    assert.match(getStoredFileName(name, PDF), /^[^/\\\p{Cc}\p{Cs}]{1,120}\.pdf$/u);
  });
});

test('an arrangement from a device that is behind loses no photo, and puts the moved one in its place', () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  check(fc.shuffledSubarray(ids, { minLength: 1 }), fc.nat(), fc.nat(), (known, a, b) => {
    const [from, to] = [a % known.length, b % known.length];
    const order = sortByIds(
      ids.map((id) => ({ id })),
      moveItem(known, from, to),
    ).map(({ id }) => id);
    assert.equal(order[to], known[from]);
    assert.deepEqual(
      order.slice(known.length),
      ids.filter((id) => !known.includes(id)),
    );
    assert.deepEqual(order.sort(), ids);
  });
});
