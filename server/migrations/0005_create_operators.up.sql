BEGIN;

CREATE TABLE operators (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- In lower case.
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL
);

-- A token is valid only while its row exists, so that signing out or removing
-- an operator ends access at once.
CREATE TABLE operator_sessions (
    id text PRIMARY KEY,
    operator_id bigint NOT NULL REFERENCES operators ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

-- Stored here rather than in memory, so that the limit holds across replicas.
CREATE TABLE sign_in_attempts (
    -- A keyed hash of a client address or an email address.
    key bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

COMMIT;
