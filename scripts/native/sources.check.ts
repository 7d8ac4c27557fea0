import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { COMMAND_TYPES } from '../../src/domain/watchCommands';
import { REPOSITORY_ROOT } from '../runTool';

const SWIFT_TO_TYPESCRIPT_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Double: 'number',
  String: 'string',
};

registerDynamicLanguage({ kotlin, swift });

function listNativeFiles(extension: string): string[] {
  return ['modules', 'watch-app']
    .flatMap((directory) =>
      readdirSync(path.join(REPOSITORY_ROOT, directory), { encoding: 'utf8', recursive: true }).map(
        (file) => path.join(directory, file),
      ),
    )
    .filter((file) => file.endsWith(extension));
}

function parseFile(language: string, file: string): SgNode {
  return parse(language, readFileSync(path.join(REPOSITORY_ROOT, file), 'utf8')).root();
}

function findNodes(root: SgNode, kind: string): SgNode[] {
  return root.findAll({ rule: { kind } });
}

/** The parser recovers from a syntax error with an ERROR node, or by inserting an empty token. */
function listSyntaxErrorLines(node: SgNode): number[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node.range().start.line + 1]
    : node.children().flatMap(listSyntaxErrorLines);
}

/** Converts `let stride: WatchStride?` to `stride: WatchStride | null`. */
function convertSwiftProperty(declaration: string): string {
  return declaration
    .replace('let ', '')
    .replace(/\b[A-Z]\w+/, (type) => SWIFT_TO_TYPESCRIPT_TYPES[type] ?? type)
    .replace(/\[(\w+)\]/, '$1[]')
    .replace('?', ' | null');
}

for (const [language, extension] of Object.entries({ swift: '.swift', kotlin: '.kt' })) {
  describe(`${language} syntax`, () => {
    for (const file of listNativeFiles(extension)) {
      it(`is valid in ${file}`, () => {
        assert.deepEqual(listSyntaxErrorLines(parseFile(language, file)), []);
      });
    }

    it('is reported as invalid for an unclosed brace', () => {
      assert.notDeepEqual(listSyntaxErrorLines(parse(language, 'class Ring {').root()), []);
    });
  });
}

describe('the watch app', () => {
  it('decodes only fields that the phone sends, with the same types', () => {
    const interfaces = findNodes(
      parseFile(Lang.TypeScript, 'src/domain/companionContent.ts'),
      'interface_declaration',
    );
    const structs = findNodes(
      parseFile('swift', 'watch-app/_shared/WatchContent.swift'),
      'class_declaration',
    ).filter((node) => node.text().startsWith('struct'));
    const getTypeName = (node: SgNode): string | undefined =>
      findNodes(node, 'type_identifier')[0]?.text();

    const sentFields = interfaces.flatMap((node) =>
      findNodes(node, 'property_signature').map((field) => `${getTypeName(node)}.${field.text()}`),
    );
    const decodedFields = structs.flatMap((node) =>
      findNodes(node, 'property_declaration').map(
        (field) => `${getTypeName(node)}.${convertSwiftProperty(field.text())}`,
      ),
    );

    assert.notEqual(decodedFields.length, 0);
    assert.deepEqual(
      decodedFields.filter((field) => !sentFields.includes(field)),
      [],
    );
  });

  it('sends the command types that the phone handles', () => {
    const enumCases = findNodes(
      parseFile('swift', 'watch-app/app/PhoneConnection.swift'),
      'enum_entry',
    );

    assert.deepEqual(
      enumCases.map((node) => node.text().replace('case ', '')),
      COMMAND_TYPES,
    );
  });
});
