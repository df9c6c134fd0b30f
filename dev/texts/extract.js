import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@babel/parser';
import { traverseFast } from '@babel/types';
import { SINGULAR_SUFFIX } from '#domain/locales/texts.js';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const SOURCE_DIRECTORIES = ['frontend', 'backend', 'domain'];
const TEXT_FUNCTIONS = ['t', 'defineText'];
const COMPOSED_NODE_TYPES = ['TemplateLiteral', 'BinaryExpression'];

const listSourceFiles = () =>
  SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true }).map((name) => join(directory, name)),
  ).filter((file) => file.endsWith('.js'));

/** The expressions that `node` can evaluate to, through `? :`, `??` and `||`. */
function listBranches(node) {
  if (node.type === 'ConditionalExpression') return [node.consequent, node.alternate].flatMap(listBranches);
  if (node.type === 'LogicalExpression') return [node.left, node.right].flatMap(listBranches);
  return [node];
}

/** Returns `{ key, englishText, location }` for each string literal that `source` passes to a text function. */
export function extractTexts(source, file) {
  const texts = [];
  traverseFast(parse(source, { sourceType: 'module', plugins: ['jsx'] }), (node) => {
    if (node.type !== 'CallExpression' || !TEXT_FUNCTIONS.includes(node.callee.name)) return;
    const location = `${file}:${node.loc.start.line}`;
    const [textNode, valuesNode] = node.arguments;
    const singularText = valuesNode?.properties?.find(({ key }) => key?.name === 'defaultValue_one')?.value
      .value;

    for (const { type, value } of listBranches(textNode)) {
      if (COMPOSED_NODE_TYPES.includes(type))
        throw new Error(`${location}: pass one string literal with {{placeholders}}, not a ${type}.`);
      if (type !== 'StringLiteral' || !value) continue;
      texts.push({ key: value, englishText: value, location });
      if (singularText) texts.push({ key: value + SINGULAR_SUFFIX, englishText: singularText, location });
    }
  });
  return texts;
}

/** Every text of the app and the server, by catalogue key. */
export function extractProjectTexts() {
  const texts = listSourceFiles().flatMap((file) =>
    extractTexts(readFileSync(join(ROOT_DIRECTORY, file), 'utf8'), file),
  );
  return new Map(texts.map((text) => [text.key, text]));
}
