/**
 * Names are camelCase in TypeScript and snake_case in PostgreSQL. Kysely's `CamelCasePlugin` copies
 * each query's syntax tree to rename them, so here the compiler renames them while it writes.
 */
import {
  CamelCasePlugin,
  type IdentifierNode,
  type PluginTransformQueryArgs,
  PostgresDialect,
  PostgresQueryCompiler,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

/** Renames the columns of results, and leaves queries to the compiler. */
class ResultNamePlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  /** Makes the protected method public, for the compiler. */
  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }
}

export const resultNamePlugin = new ResultNamePlugin({ maintainNestedObjectKeys: true });

/** Identifiers come from the source code, so their number is bounded. */
const quotedNames = new Map<string, string>();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override visitIdentifier({ name }: IdentifierNode): void {
    let quotedName = quotedNames.get(name);
    if (quotedName === undefined) {
      quotedName = `"${this.sanitizeIdentifier(resultNamePlugin.snakeCase(name))}"`;
      quotedNames.set(name, quotedName);
    }
    this.append(quotedName);
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
