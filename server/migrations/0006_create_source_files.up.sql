BEGIN;

-- The last version of each file that sync downloaded. A row outlives its chart
-- or offer, so that sync does not restore a version that an operator removed.
CREATE TABLE source_files (
    url text PRIMARY KEY,
    etag text NOT NULL,
    last_modified text NOT NULL,
    sha256 bytea NOT NULL,
    -- Empty unless the importer rejected this version.
    rejection_reason text NOT NULL
);

COMMIT;
