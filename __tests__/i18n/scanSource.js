import { parseSync, traverse } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

const listSourcePaths = () => [
  'App.jsx',
  ...readdirSync(join(ROOT_DIRECTORY, 'src'), { recursive: true })
    .filter(path => /\.jsx?$/.test(path))
    .map(path => join('src', path)),
];

/** Each expression in a template literal becomes `*`. */
function getKeyPatterns(node, path) {
  switch (node.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map(quasi => quasi.value.cooked).join('*')];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(branch =>
        getKeyPatterns(branch, path),
      );
    default:
      throw new Error(
        `${path}:${node.loc.start.line}: the key passed to t() must be a literal, but is a ${node.type}.`,
      );
  }
}

/**
 * Returns the keys passed to `t`, the literal names passed to `toastShown`, and every string and
 * property name in the app, which are the values that a `*` can take.
 */
export function scanSource() {
  const keyPatterns = [];
  const toastNames = [];
  const literals = new Set();
  for (const path of listSourcePaths()) {
    const tree = parseSync(readFileSync(join(ROOT_DIRECTORY, path), 'utf8'), {
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
    });
    traverse(tree, {
      CallExpression({ node }) {
        const [argument] = node.arguments;
        if (node.callee.name === 't') {
          keyPatterns.push(...getKeyPatterns(argument, path));
        } else if (node.callee.name === 'toastShown' && argument.value) {
          toastNames.push(argument.value);
        }
      },
      'StringLiteral|ObjectProperty'({ node }) {
        literals.add(node.key?.name ?? node.value);
      },
    });
  }
  return { keyPatterns, toastNames, literals };
}
