/** Reads function names and argument counts from a local module's sources. */

import typescript from 'typescript';

type Signatures = Record<string, number>;

const NESTED_TYPE = /<[^<>]*>|\[[^[\]]*\]/g;

// Expo passes a trailing Promise itself, so JavaScript does not.
function countParameters(parameterList = ''): number {
  return parameterList
    .replace(NESTED_TYPE, '')
    .replace(NESTED_TYPE, '')
    .split(',')
    .filter(parameter => /:\s*(?!Promise\b)(\w|$)/.test(parameter.trim()))
    .length;
}

function parseSignatures(source: string, pattern: RegExp): Signatures {
  return Object.fromEntries(
    [...source.matchAll(pattern)].map(([, name, parameters]) => [
      name,
      countParameters(parameters),
    ]),
  );
}

export function parseSwiftSignatures(source: string): Signatures {
  return parseSignatures(
    source,
    /Function\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\))?/g,
  );
}

export function parseKotlinSignatures(source: string): Signatures {
  return parseSignatures(
    source,
    /Function(?:<[^(]*>)?\("(\w+)"\)[^{]*\{(?:([^{}()=]*?)->)?/g,
  );
}

/** The methods of the type alias whose name ends in "Module", except the one that Expo adds. */
export function parseTypeScriptSignatures(source: string): Signatures {
  const moduleType = typescript
    .createSourceFile('index.ts', source, typescript.ScriptTarget.Latest)
    .statements.filter(typescript.isTypeAliasDeclaration)
    .find(alias => alias.name.text.endsWith('Module'));
  return Object.fromEntries(
    moduleType.type.members
      .filter(member => member.name.text !== 'addListener')
      .map(member => [
        member.name.text,
        (member.parameters ?? member.type.parameters).length,
      ]),
  );
}
