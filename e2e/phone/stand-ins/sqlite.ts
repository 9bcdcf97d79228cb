import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { disk } from './file-system';
import { onProcessEnd, perTest, standIn } from './native';

export const sqlite = perTest(() => ({ connections: new Set(), unfinalized: 0 }));

const pathOf = (name) => (name.startsWith('file:') ? fileURLToPath(name) : name);

/** Errors cross from native code as plain messages. */
function natively(work) {
  try {
    return work();
  } catch (error) {
    // eslint-disable-next-line preserve-caught-error
    throw new Error(`Call to a native function has been rejected.\n→ Caused by: ${error.message}`);
  }
}

const toJs = (row) =>
  row.map((value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value));

/** As on a phone, running a statement steps it once and leaves it open at that row. */
class NativeStatement {
  runSync({ db }, values, blobs) {
    const params = Object.assign([], values, blobs);
    if (disk.isFull && /^\s*(insert|update|delete)/i.test(this.statement.source)) {
      if (db.inTransaction) db.exec('rollback');
      throw new Error('Error code 13: database or disk is full');
    }
    return natively(() => {
      if (!this.statement.reader) {
        const { changes, lastInsertRowid } = this.statement.run(params);
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }
      this.rows = this.statement.raw().iterate(params);
      return { changes: 0, lastInsertRowId: 0, firstRowValues: toJs(this.rows.next().value ?? []) };
    });
  }
  getAllSync() {
    return natively(() => [...this.rows].map(toJs));
  }
  getColumnNamesSync() {
    return this.columns;
  }
  finalizeSync() {
    this.rows?.return();
    sqlite.unfinalized -= 1;
  }
}

class NativeDatabase {
  constructor(name) {
    this.db = natively(() => new Sqlite(pathOf(name)));
    // SQLite's own default, which better-sqlite3 changes.
    this.db.pragma('foreign_keys = OFF');
    sqlite.connections.add(this.db);
  }
  initSync() {}
  isInTransactionSync() {
    return this.db.inTransaction;
  }
  execSync(source) {
    natively(() => this.db.exec(source));
  }
  prepareSync(statement, source) {
    statement.statement = natively(() => this.db.prepare(source));
    statement.columns = statement.statement.reader
      ? statement.statement.columns().map(({ name }) => name)
      : [];
    sqlite.unfinalized += 1;
  }
  closeSync() {
    this.db.close();
    sqlite.connections.delete(this.db);
  }
}

// Each asynchronous call does what its synchronous twin does.
for (const { prototype } of [NativeStatement, NativeDatabase]) {
  for (const name of Object.getOwnPropertyNames(prototype).filter((key) => key.endsWith('Sync'))) {
    prototype[name.replace(/Sync$/, 'Async')] = async function (...args) {
      return this[name](...args);
    };
  }
}

const ensureFolder = (name) => fs.mkdirSync(path.dirname(pathOf(name)), { recursive: true });

const native = standIn('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsSync: ensureFolder,
  ensureDatabasePathExistsAsync: async (name) => ensureFolder(name),
});
Object.defineProperty(native, 'defaultDatabaseDirectory', {
  get: () => path.join(disk.documents, 'SQLite'),
});

onProcessEnd(() => {
  sqlite.connections.forEach((db) => db.close());
  sqlite.connections.clear();
});
