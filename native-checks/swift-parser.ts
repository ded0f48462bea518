import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift: swiftLanguage });

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

export function listSyntaxErrors(source: string): string[] {
  return listErrorNodes(parse('swift', source).root()).map(
    (node) =>
      `line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`,
  );
}

function listMembers(
  source: string,
  typeName: string,
  memberKind: string,
): SgNode[] {
  const body = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'class_declaration' } })
    .find((declaration) => declaration.field('name')?.text() === typeName)
    ?.field('body');
  if (!body) throw new Error(`The Swift source declares no ${typeName}.`);
  return body.children().filter((member) => member.kind() === memberKind);
}

/** Maps each `let name: Type` of a struct to its type, such as `[WidgetItem]` or `String?`. */
export function getStoredProperties(
  source: string,
  structName: string,
): Record<string, string> {
  return Object.fromEntries(
    listMembers(source, structName, 'property_declaration').flatMap(
      (property) => {
        const match = /^let (\w+): (\S+)$/.exec(property.text());
        return match ? [[match[1], match[2]]] : [];
      },
    ),
  );
}

export function listEnumCases(source: string, enumName: string): string[] {
  return listMembers(source, enumName, 'enum_entry').map((entry) =>
    entry.text().replace('case ', ''),
  );
}
