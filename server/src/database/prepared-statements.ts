/**
 * Kysely sends unnamed statements, which PostgreSQL parses and plans on every call. For the short
 * statements of a sale, that costs more than executing them.
 */
import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import { DatabaseError, type Pool, type PoolClient, type QueryResult } from 'pg';

// Both limits bound the memory of a connection's plans. A long list of values rarely repeats.
const MAX_STATEMENT_COUNT = 300;
const MAX_PARAMETER_COUNT = 100;
/** Raised once a migration has changed the result columns of a prepared statement. */
const FEATURE_NOT_SUPPORTED = '0A000';

function createPreparingClient(client: PoolClient): PostgresPoolClient {
  const namesByText = new Map<string, string>();
  let statementCount = 0;

  function getStatementName(text: string, parameterCount: number): string | undefined {
    // A text without parameters can hold several statements, which cannot be prepared.
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
    if (!namesByText.has(text) && statementCount < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement-${++statementCount}`);
    }
    return namesByText.get(text);
  }

  async function runStatement(text: string, values: unknown[]): Promise<QueryResult> {
    try {
      return await client.query({ name: getStatementName(text, values.length), text, values });
    } catch (error) {
      if (error instanceof DatabaseError && error.code === FEATURE_NOT_SUPPORTED) {
        namesByText.delete(text);
      }
      throw error;
    }
  }

  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(statement: unknown, values: readonly unknown[] = []): unknown {
    if (typeof statement !== 'string') throw new Error('Cursors are not supported');
    return runStatement(statement, [...values]);
  }

  return { query, release: (destroy) => client.release(destroy) };
}

/** Prepares each statement once per connection. */
export function createPreparingPool(pool: Pool): PostgresPool {
  const preparingClients = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const preparingClient = preparingClients.get(client) ?? createPreparingClient(client);
      preparingClients.set(client, preparingClient);
      return preparingClient;
    },
    end: () => pool.end(),
  };
}
