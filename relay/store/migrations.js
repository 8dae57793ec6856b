/** Entry n takes the database from version n to n + 1. A released entry is never edited: add another. */
export const MIGRATIONS = [
  `
  CREATE TABLE accounts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    login TEXT NOT NULL UNIQUE COLLATE NOCASE,
    call TEXT NOT NULL,
    password_hash TEXT NOT NULL
  ) STRICT;

  CREATE TABLE stations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE COLLATE NOCASE,
    owner_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX stations_by_owner ON stations (owner_id);

  CREATE TABLE members (
    station_id TEXT NOT NULL REFERENCES stations ON DELETE CASCADE,
    account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('pending', 'listen', 'full', 'owner')),
    PRIMARY KEY (station_id, account_id)
  ) STRICT;
  CREATE INDEX members_by_account ON members (account_id);

  CREATE TABLE tokens (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    hash BLOB NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('browser', 'app', 'companion')),
    account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
    station_id TEXT REFERENCES stations ON DELETE CASCADE,
    label TEXT NOT NULL,
    issued_ms INTEGER NOT NULL,
    expires_ms INTEGER NOT NULL,
    CHECK ((kind = 'companion') = (station_id IS NOT NULL))
  ) STRICT;
  CREATE INDEX tokens_by_account ON tokens (account_id);
  CREATE INDEX tokens_by_station ON tokens (station_id);

  CREATE TABLE transmissions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    station_id TEXT NOT NULL REFERENCES stations ON DELETE CASCADE,
    call TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX transmissions_by_station ON transmissions (station_id, id);
  CREATE INDEX transmissions_by_age ON transmissions (start_ms);

  -- Counts every change that can take a right away, whichever process or cascade makes it. The relay watches this one
  -- number to know when live connections need checking.
  CREATE TABLE access_changes (count INTEGER NOT NULL) STRICT;
  INSERT INTO access_changes VALUES (0);
  CREATE TRIGGER token_deleted AFTER DELETE ON tokens BEGIN UPDATE access_changes SET count = count + 1; END;
  CREATE TRIGGER member_deleted AFTER DELETE ON members BEGIN UPDATE access_changes SET count = count + 1; END;
  CREATE TRIGGER member_changed AFTER UPDATE ON members BEGIN UPDATE access_changes SET count = count + 1; END;
  `,
  `
  -- One row, which the health check overwrites to learn whether the disk still takes anything.
  CREATE TABLE write_probe (filler BLOB NOT NULL) STRICT;
  INSERT INTO write_probe VALUES (x'');
  `,
];
