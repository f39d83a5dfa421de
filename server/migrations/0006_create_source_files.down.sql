BEGIN;

DROP TABLE source_files;

COMMIT;
