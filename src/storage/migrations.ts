/**
 * Migration `i` takes the schema from `PRAGMA user_version` `i` to `i + 1`. Append only: a
 * released migration has already run on users' phones. Dates are Unix epoch milliseconds.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    language TEXT NOT NULL,
    sensitivity INTEGER NOT NULL,
    audio_path TEXT NOT NULL,
    is_test INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    hesitation_count INTEGER NOT NULL DEFAULT 0,
    words_count INTEGER NOT NULL DEFAULT 0,
    pause_count INTEGER NOT NULL DEFAULT 0,
    speech_duration_ms INTEGER NOT NULL DEFAULT 0,
    speech_start_ms INTEGER,
    speech_end_ms INTEGER,
    test_score INTEGER,
    end_reason TEXT, -- NULL until the session is finished
    transcript TEXT
  );
  CREATE INDEX sessions_by_date ON sessions (created_at);
  CREATE INDEX sessions_by_settings ON sessions (language, sensitivity, created_at);
  CREATE INDEX scored_sessions ON sessions (language, sensitivity, test_score)
    WHERE test_score IS NOT NULL;
  CREATE INDEX unfinished_sessions ON sessions (id) WHERE end_reason IS NULL;

  CREATE TABLE pending_deletions (audio_path TEXT NOT NULL);
  CREATE TRIGGER record_pending_deletion AFTER DELETE ON sessions
    BEGIN INSERT INTO pending_deletions VALUES (OLD.audio_path); END;

  CREATE TABLE hesitations (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    offset_ms INTEGER NOT NULL,
    token TEXT NOT NULL,
    confidence REAL NOT NULL
  );
  CREATE INDEX hesitations_by_session ON hesitations (session_id, offset_ms);

  CREATE TABLE pauses (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start_ms INTEGER NOT NULL,
    length_ms INTEGER NOT NULL
  );
  CREATE INDEX pauses_by_session ON pauses (session_id, start_ms);

  CREATE TABLE peak_chunks (
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start_index INTEGER NOT NULL,
    peaks BLOB NOT NULL,
    PRIMARY KEY (session_id, start_index)
  );

  CREATE TABLE transcript_segments (
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    status TEXT NOT NULL,
    speech_ranges_json TEXT NOT NULL DEFAULT '[]', -- [{startMs, endMs}] in session time
    words_json TEXT NOT NULL DEFAULT '[]', -- [{text, startMs, endMs}] in session time
    PRIMARY KEY (session_id, start_ms)
  );
  CREATE INDEX queued_segments ON transcript_segments (session_id) WHERE status = 'queued';

  CREATE TABLE cautious_phrases (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    text TEXT NOT NULL,
    offset_ms INTEGER NOT NULL
  );
  CREATE INDEX cautious_phrases_by_session ON cautious_phrases (session_id, offset_ms);

  CREATE TABLE ai_analyses (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    status TEXT NOT NULL,
    pairs_json TEXT NOT NULL DEFAULT '[]', -- [{original, improved}]
    error_text TEXT
  );
  CREATE INDEX pending_analyses ON ai_analyses (status) WHERE status = 'pending';

  CREATE TABLE coach_tips (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    offset_ms INTEGER NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX coach_tips_by_session ON coach_tips (session_id, offset_ms);
  `,
];
