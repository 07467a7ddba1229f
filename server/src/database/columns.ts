import type { ColumnType } from 'kysely';

/** `timestamptz`: read as a Date, written as a Date or an ISO string. */
export type Timestamp = ColumnType<Date, Date | string, Date | string>;
export type NullableTimestamp = ColumnType<
  Date | null,
  Date | string | null | undefined,
  Date | string | null
>;
export type GeneratedTimestamp = ColumnType<Date, Date | string | undefined, Date | string>;

/** `jsonb`: read parsed, written with `JSON.stringify`, because pg sends an array as an SQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
export type NullableJson<Value> = ColumnType<
  Value | null,
  string | null | undefined,
  string | null
>;
