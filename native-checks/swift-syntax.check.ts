import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listSwiftFiles, readProjectFile } from './project-files';
import { listSyntaxErrors } from './swift-parser';

describe('Swift syntax', () => {
  for (const filePath of listSwiftFiles()) {
    it(`parses ${filePath}`, () => {
      assert.deepEqual(listSyntaxErrors(readProjectFile(filePath)), []);
    });
  }

  for (const source of ['struct { let = }', 'func run() { print(1 }']) {
    it(`reports an error in \`${source}\``, () => {
      assert.notDeepEqual(listSyntaxErrors(source), []);
    });
  }
});
