BEGIN;

-- The import history: one row for each attempt to import a file.
CREATE TABLE imports (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    imported_at timestamptz NOT NULL DEFAULT now(),
    source text NOT NULL,
    file_name text NOT NULL,
    status text NOT NULL CHECK (status IN ('imported', 'unchanged', 'rejected')),
    -- The chart and offer codes in the file.
    codes text[] NOT NULL,
    added_count integer NOT NULL,
    updated_count integer NOT NULL,
    removed_count integer NOT NULL,
    warnings text[] NOT NULL,
    -- Empty unless status is 'rejected'.
    rejection_reason text NOT NULL
);

COMMIT;
