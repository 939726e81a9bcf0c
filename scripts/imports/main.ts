// Checks the import rules on the project in the current folder.
import { existsSync, readFileSync } from 'node:fs';
import { parseSync, Visitor } from 'oxc-parser';
import { listFiles } from '../list-files.ts';
import { findViolations, type Import } from './rules.ts';

function importsOf(file: string): Import[] {
  const imports: Import[] = [];
  const add = ({ source }: { source: object | null }) => {
    if (source && 'value' in source && typeof source.value === 'string') {
      imports.push({ file, specifier: source.value });
    }
  };
  new Visitor({
    ImportDeclaration: add,
    ImportExpression: add,
    ExportAllDeclaration: add,
    ExportNamedDeclaration: add,
    TSImportType: add,
    CallExpression({ callee, arguments: [source = null] }) {
      if (callee.type === 'Identifier' && callee.name === 'require') add({ source });
    },
  }).visit(parseSync(file, readFileSync(file, 'utf8')).program);
  return imports;
}

const files = ['apps', 'packages', 'e2e']
  .filter((folder) => existsSync(folder))
  .flatMap(listFiles)
  .filter((file) => /\.[cm]?[jt]sx?$/.test(file));
const violations = findViolations(files.flatMap(importsOf));

for (const violation of violations) console.error(violation);
console.log(`Import rules: ${violations.length} broken in ${files.length} files.`);
if (violations.length > 0) process.exitCode = 1;
