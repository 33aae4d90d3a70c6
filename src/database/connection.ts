export type SqlValue = string | number | null;

/** An open SQLite file. Pragmas, queueing, transactions and migrations are in `openDatabase`. */
export type SqlConnection = {
  /** Executes one statement and returns its rows, keyed by column name. */
  execute: (sql: string, parameters: SqlValue[]) => Promise<unknown[]>;
  /** Does nothing when the connection is closed already. */
  close: () => void;
};

/** `Model` as SQLite returns it, with 0 or 1 for each boolean. */
export type SqlRow<Model> = {
  [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key];
};
