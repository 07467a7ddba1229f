/**
 * Names are camelCase in TypeScript and snake_case in PostgreSQL. Kysely's `CamelCasePlugin` copies
 * each query's syntax tree to rename them, so here the compiler renames them while it writes.
 */
import {
  CamelCasePlugin,
  IdentifierNode,
  type PluginTransformQueryArgs,
  PostgresDialect,
  PostgresQueryCompiler,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

class ResultNamePlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }
}

export const resultNamePlugin = new ResultNamePlugin({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({ name }: IdentifierNode): void {
    super.compileUnwrappedIdentifier(IdentifierNode.create(resultNamePlugin.snakeCase(name)));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
