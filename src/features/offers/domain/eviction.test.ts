import { selectFilesToEvict } from './eviction';

const files = [
  { name: 'recent', byteCount: 5_000_000, lastUsedAtMs: 3 },
  { name: 'oldest', byteCount: 5_000_000, lastUsedAtMs: 1 },
  { name: 'older', byteCount: 4_000_000, lastUsedAtMs: 2 },
];

function listEvictedNames(requiredByteCount, namesInUse = []) {
  return selectFilesToEvict(files, requiredByteCount, new Set(namesInUse)).map((file) => file.name);
}

test('evicts nothing while the new file fits in 15 MB', () => {
  expect(listEvictedNames(1_000_000)).toEqual([]);
});

test('evicts the least recently used file first', () => {
  expect(listEvictedNames(1_000_001)).toEqual(['oldest']);
});

test('evicts a file in use last', () => {
  expect(listEvictedNames(14_000_000, ['oldest'])).toEqual(['older', 'recent', 'oldest']);
});
