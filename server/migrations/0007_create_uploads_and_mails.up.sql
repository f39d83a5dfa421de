BEGIN;

-- Workers create their Redis tasks from these two tables, so that losing
-- Redis's data loses no upload and no mail.

CREATE TABLE uploads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now(),
    file_name text NOT NULL,
    -- Cleared when the import ends, because a spreadsheet can describe a player.
    content bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    status text NOT NULL DEFAULT 'queued'
        CHECK (status IN ('queued', 'importing', 'imported', 'unchanged', 'rejected', 'failed')),
    -- The outcome, as in the imports table.
    codes text[] NOT NULL DEFAULT '{}',
    added_count integer NOT NULL DEFAULT 0,
    updated_count integer NOT NULL DEFAULT 0,
    removed_count integer NOT NULL DEFAULT 0,
    warnings text[] NOT NULL DEFAULT '{}',
    rejection_reason text NOT NULL DEFAULT ''
);

CREATE TABLE operator_mails (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Identifies the event, so that detecting it again sends nothing.
    event_key text NOT NULL,
    operator_id bigint NOT NULL REFERENCES operators ON DELETE CASCADE,
    subject text NOT NULL,
    body text NOT NULL,
    sent_at timestamptz,
    UNIQUE (event_key, operator_id)
);

COMMIT;
