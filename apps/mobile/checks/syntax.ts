import { Language, Parser, type Node } from 'web-tree-sitter';
import { read, resolveModule } from './project';

export async function syntaxProblems(
  language: 'swift' | 'kotlin',
  files: string[],
): Promise<string[]> {
  await Parser.init();
  const grammar = resolveModule(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammar));

  return files.flatMap((file) => {
    const root = parser.parse(read(file))?.rootNode;
    if (!root) return [`${file} could not be parsed`];
    return root.hasError ? [`${file}:${firstError(root).startPosition.row + 1}`] : [];
  });
}

function firstError(node: Node): Node {
  const child = node.children.find((candidate) => candidate?.hasError);
  return child ? firstError(child) : node;
}
